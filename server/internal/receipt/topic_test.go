package receipt

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTopicFollowsTheReceiptsWords(t *testing.T) {
	testCases := []struct{ name, text, expected string }{
		{"fuel grade", "Unleaded 91", "fuel"},
		{"litres at a price", "43.39 litres @ 189.9 c/L", "fuel"},
		{"fuel at a service station that advertises a wash", "Service station\nPump 4 ULP\nTry our car wash", "fuel"},
		{"energy", "41.27kWh", "charging"},
		{"service with oil in litres and a tyre rotation", "Logbook service\nEngine oil 4.5 litres\nRotate tyres", "servicing"},
		{"the word service", "Service\nLabour 180.00", "servicing"},
		{"tyre size", "225/45R18 x 4\nLabour", "tyres"},
		{"car wash", "Sparkle Car Wash", "wash"},
		{"registration", "Registration renewal", "registration"},
		{"insurance", "Comprehensive car insurance\nPolicy number 1", "insurance"},
		{"a rego number alone", "Rego ABC123", ""},
		{"a service charge", "Flat white\nService charge 10%", ""},
		{"two topics alike", "Diesel\nTyres", ""},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, extractFields(testCase.text).topic)
		})
	}
}

func TestTopicMatchesCategory(t *testing.T) {
	testCases := []struct {
		topic        Topic
		categoryName string
		expected     bool
	}{
		{TopicFuel, "Fuel", true},
		{TopicFuel, "Petrol", true},
		{TopicFuel, "Tyres", false},
		{TopicCharging, "Fuel / EV charging", true},
		{TopicCharging, "Finance charge", false},
		{TopicServicing, "Service & maintenance", true},
		{TopicServicing, "Service fee", false},
		{TopicServicing, "Roadside service", false},
		{TopicTyres, "TYRES", true},
		{TopicWash, "Car wash", true},
		{TopicRegistration, "Rego & CTP", true},
		{TopicInsurance, "Comprehensive insurance", true},
		{"", "Fuel", false},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.topic)+" and "+testCase.categoryName, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.topic.MatchesCategory(testCase.categoryName))
		})
	}
}
