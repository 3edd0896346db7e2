package receipt

import (
	"github.com/shopspring/decimal"

	"novalane/server/internal/civildate"
)

// A wrong value costs the driver more than an empty field, so weak or contested evidence chooses nothing.
var (
	amountThreshold = threshold{minScore: 2, minLead: 1.5}
	dateThreshold   = threshold{minScore: 0.5, minLead: 1.2}
	topicThreshold  = threshold{minScore: 2, minLead: 1.4}
)

// evidence collects the candidates of every Tesseract pass over one receipt.
type evidence struct {
	amounts []scores[cents]
	dates   []scores[civildate.Date]
	topics  []scores[Topic]
}

func (e *evidence) addRecognitions(recognitions []recognition) {
	for _, recognized := range recognitions {
		e.addText(recognized.text)
	}
}

func (e *evidence) countPasses() int {
	return len(e.amounts)
}

func (e *evidence) addText(text string) {
	e.amounts = append(e.amounts, scoreAmounts(text))
	e.dates = append(e.dates, scoreDates(text))
	e.topics = append(e.topics, scoreTopics(text))
}

// isSettled reports whether at least two passes were made and all of them agree on the amount and the date.
func (e *evidence) isSettled() bool {
	return e.countPasses() >= 2 && isUnanimous(e.amounts, amountThreshold) && isUnanimous(e.dates, dateThreshold)
}

func (e *evidence) buildResult() Result {
	var result Result
	if amount, isChosen := chooseCandidate(e.amounts, amountThreshold); isChosen {
		result.Amount = new(decimal.New(int64(amount), -2))
	}
	if date, isChosen := chooseCandidate(e.dates, dateThreshold); isChosen {
		result.Date = &date
	}
	if topic, isChosen := chooseCandidate(e.topics, topicThreshold); isChosen {
		result.Topic = topic
	}
	return result
}
