package receipt

// scores holds the evidence for each candidate value of a field.
type scores[Candidate comparable] map[Candidate]float64

// threshold is the evidence that a candidate needs in order to be chosen.
type threshold struct {
	// minScore applies to the mean score per pass.
	minScore float64
	// minLead is the ratio by which it must beat the runner-up. It is above 1, so a tie chooses nothing.
	minLead float64
}

// chooseCandidate adds up the scores of all passes and returns the winner, if it meets required.
func chooseCandidate[Candidate comparable](passes []scores[Candidate], required threshold) (Candidate, bool) {
	sums := scores[Candidate]{}
	for _, pass := range passes {
		for candidate, score := range pass {
			sums[candidate] += score
		}
	}
	var winner Candidate
	var bestScore, secondScore float64
	for candidate, score := range sums {
		if score > bestScore {
			winner, bestScore, secondScore = candidate, score, bestScore
		} else {
			secondScore = max(secondScore, score)
		}
	}
	isChosen := bestScore > 0 && bestScore >= required.minScore*float64(len(passes)) && bestScore >= required.minLead*secondScore
	return winner, isChosen
}

// isUnanimous reports whether every pass, taken alone, chooses the same candidate.
func isUnanimous[Candidate comparable](passes []scores[Candidate], required threshold) bool {
	winner, _ := chooseCandidate(passes, required)
	for _, pass := range passes {
		if candidate, isChosen := chooseCandidate([]scores[Candidate]{pass}, required); !isChosen || candidate != winner {
			return false
		}
	}
	return true
}
