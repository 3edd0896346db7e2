package receipt

import (
	"regexp"
	"strings"
)

// topicKeywords count once each, however often they appear. Words that also occur on other receipts weigh less:
// a service invoice lists litres of oil and a tyre rotation, and a fuel receipt may advertise a car wash.
var topicKeywords = []struct {
	topic   Topic
	pattern *regexp.Regexp
	weight  float64
}{
	{TopicFuel, compileWords(`unleaded|unld|p?ulp ?(9[158])?|e10|e85|premium 9[58]|autogas|lpg`), 3},
	{TopicFuel, compileWords(`diesel|petrol`), 2},
	{TopicFuel, compileWords(`pump ?(no|#)?[ .:]*\d+|bowser`), 2},
	{TopicFuel, regexp.MustCompile(`[c$¢] ?/ ?l(t|tr|itre)?\b|\d\.\d{3} ?/ ?l|\bcpl\b|per litre`), 2},
	{TopicFuel, compileWords(`litres?|ltrs?`), 1},
	{TopicFuel, compileWords(`fuel`), 1},

	{TopicCharging, regexp.MustCompile(`kwh\b`), 4},
	{TopicCharging, compileWords(`(ev|dc|ac|fast|rapid) charg(e|er|ing)|charging (session|station)|supercharg\w+`), 3},
	{TopicCharging, compileWords(`ccs ?2?|chademo|connector|idle fee`), 1},

	{TopicServicing, compileWords(`(log ?book|scheduled|minor|major|annual|capped price|km|month|vehicle|general) service`), 5},
	{TopicServicing, compileWords(`(oil|air|cabin|pollen|fuel) filter|spark plugs?|sump plug`), 2},
	{TopicServicing, compileWords(`brake (pads?|fluid|rotors?|discs?)|timing belt|engine oil|oil change`), 1.5},
	{TopicServicing, compileWords(`labour|workshop|mechanical|technician|repairs?`), 1},
	{TopicServicing, compileWords(`service|servicing`), 1},

	{TopicTyres, regexp.MustCompile(`\b\d{3} ?/ ?\d\d ?z?r ?\d\d`), 5},
	{TopicTyres, compileWords(`t[yi]res?`), 2},
	{TopicTyres, compileWords(`wheel (alignment|balanc\w+)|fit(ting)? (and|&) balanc\w+|puncture|t[yi]re disposal`), 2},

	{TopicWash, compileWords(`car ?wash|(auto|laser|hand|deluxe|premium) wash|detailing`), 2.5},
	{TopicWash, compileWords(`vacuum|wax|polish|chamois`), 1},

	{TopicRegistration, compileWords(`(registration|rego) (renewal|fee)|renewal of registration|motor vehicle tax`), 5},

	{TopicInsurance, compileWords(`(car|motor|vehicle|comprehensive) insurance`), 2},
	{TopicInsurance, compileWords(`policy (number|no)|period of (insurance|cover)|certificate of insurance`), 2},
}

// scoreTopics returns the evidence in text for each topic.
func scoreTopics(text string) scores[Topic] {
	text = strings.ToLower(text)
	topicScores := scores[Topic]{}
	for _, keyword := range topicKeywords {
		if keyword.pattern.MatchString(text) {
			topicScores[keyword.topic] += keyword.weight
		}
	}
	return topicScores
}
