package receipt

import (
	"regexp"
	"strings"
)

// Topic is the kind of car expense that a receipt shows.
type Topic string

// The topics that the reader can suggest.
const (
	TopicFuel         Topic = "fuel"
	TopicCharging     Topic = "charging"
	TopicServicing    Topic = "servicing"
	TopicTyres        Topic = "tyres"
	TopicWash         Topic = "wash"
	TopicRegistration Topic = "registration"
	TopicInsurance    Topic = "insurance"
)

var categoryNamePatterns = map[Topic]*regexp.Regexp{
	TopicFuel:         regexp.MustCompile(`\b(fuel|petrol|diesel)\b`),
	TopicCharging:     regexp.MustCompile(`\b((re)?charging|electricity|ev charge)\b`),
	TopicServicing:    regexp.MustCompile(`\b(services?|servicing|maintenance|repairs?)\b`),
	TopicTyres:        regexp.MustCompile(`\bt[yi]res?\b`),
	TopicWash:         regexp.MustCompile(`\b((car)?wash(es|ing)?|cleaning|detailing)\b`),
	TopicRegistration: regexp.MustCompile(`\b(registration|rego)\b`),
	TopicInsurance:    regexp.MustCompile(`\binsurance\b`),
}

// feeCategoryPattern matches categories such as "Service fee" and "Roadside service", which name no topic.
var feeCategoryPattern = regexp.MustCompile(`\b(service (fees?|charges?)|roadside)\b`)

// MatchesCategory reports whether a provider's budget category named categoryName covers the topic.
// The empty topic matches nothing.
func (t Topic) MatchesCategory(categoryName string) bool {
	pattern, isKnown := categoryNamePatterns[t]
	name := strings.ToLower(categoryName)
	if !isKnown || (t == TopicServicing && feeCategoryPattern.MatchString(name)) {
		return false
	}
	return pattern.MatchString(name)
}
