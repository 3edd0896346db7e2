package receipt

import (
	"regexp"
	"slices"
	"strings"
)

var (
	wordPattern = regexp.MustCompile(`[a-z][a-z01\]]*|0[a-z]{2,}`)
	// lookalikeReplacer undoes the confusions that Tesseract makes inside words.
	lookalikeReplacer = strings.NewReplacer("0", "o", "1", "l", "]", "l")
)

// correctableWords are the keywords that are restored from a spelling with one wrong, missing or extra letter.
var correctableWords = []string{
	"total", "subtotal", "amount", "change", "rounding", "rounded", "discount", "payable", "payment", "balance",
	"inclusive", "including", "excluding", "excluded", "surcharge", "eftpos", "mastercard", "tendered", "purchase",
}

// protectedWords are real words that are one letter away from a correctable word.
var protectedWords = []string{"charge", "mount", "chance", "included", "excludes", "rendered"}

// normalizeLabel returns the lower-case words of text, separated by spaces, with misread keywords restored.
func normalizeLabel(text string) string {
	words := wordPattern.FindAllString(strings.ToLower(text), -1)
	for index, word := range words {
		words[index] = correctWord(lookalikeReplacer.Replace(word))
	}
	return strings.Join(words, " ")
}

func correctWord(word string) string {
	if slices.Contains(protectedWords, word) || slices.Contains(correctableWords, word) {
		return word
	}
	for _, keyword := range correctableWords {
		if isOneEditApart(word, keyword) {
			return keyword
		}
	}
	return word
}

func isOneEditApart(a, b string) bool {
	for a != "" && b != "" && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	for a != "" && b != "" && a[len(a)-1] == b[len(b)-1] {
		a, b = a[:len(a)-1], b[:len(b)-1]
	}
	return len(a) <= 1 && len(b) <= 1
}

// compileWords returns a pattern that matches any of the "|"-separated alternatives as whole words.
func compileWords(alternatives string) *regexp.Regexp {
	return regexp.MustCompile(`\b(?:` + alternatives + `)\b`)
}
