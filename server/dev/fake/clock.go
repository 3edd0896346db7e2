// Package fake holds the adapters that the dev server and the tests hand in.
package fake

import (
	"sync/atomic"
	"time"

	"novalane/server/internal/clock"
)

// Clock follows the system clock, shifted by Offset, until it is set.
type Clock struct {
	Offset    time.Duration
	fixedTime atomic.Pointer[time.Time]
}

// Now returns the time that was set, or the system time plus Offset.
func (c *Clock) Now() time.Time {
	if fixedTime := c.fixedTime.Load(); fixedTime != nil {
		return *fixedTime
	}
	return clock.System{}.Now().Add(c.Offset)
}

// Set stops the clock at now.
func (c *Clock) Set(now time.Time) { c.fixedTime.Store(&now) }

// Advance stops the clock at the current time plus duration.
func (c *Clock) Advance(duration time.Duration) { c.Set(c.Now().Add(duration)) }

// Reset makes the clock follow the system clock again.
func (c *Clock) Reset() { c.fixedTime.Store(nil) }
