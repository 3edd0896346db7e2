package auth

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"time"

	"novalane/server/internal/apperror"
)

const (
	rateLimitWindow = time.Hour
	// ipv6SubnetBits groups the addresses that one subscriber controls.
	ipv6SubnetBits = 64
)

// rateLimit allows maxCount events per subject in a window that starts with the first event.
type rateLimit struct {
	name     string
	maxCount int
}

var (
	sendsPerAddress    = rateLimit{"codes per address", 5}
	failuresPerAddress = rateLimit{"wrong codes per address", 10}
	// requestsPerIP is loose because an office shares one IP address.
	requestsPerIP = rateLimit{"sign-in requests per IP address", 2000}
)

func (l rateLimit) buildKey(subject string) string { return l.name + ":" + subject }

// countEvent counts and checks in one statement, so that concurrent requests cannot exceed limit.
func (s *Service) countEvent(ctx context.Context, limit rateLimit, subject string) error {
	now := s.Clock.Now()
	result := s.DB.WithContext(ctx).Exec(`
		INSERT INTO rate_limit_counters AS c (key, event_count, expires_at) VALUES (@key, 1, @expires_at)
		ON CONFLICT (key) DO UPDATE SET
			event_count = CASE WHEN c.expires_at <= @now THEN 1 ELSE c.event_count + 1 END,
			expires_at = CASE WHEN c.expires_at <= @now THEN excluded.expires_at ELSE c.expires_at END
		WHERE c.expires_at <= @now OR c.event_count < @max_count`,
		map[string]any{"key": limit.buildKey(subject), "now": now, "expires_at": now.Add(rateLimitWindow), "max_count": limit.maxCount})
	if result.Error != nil {
		return fmt.Errorf("count %s: %w", limit.name, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(http.StatusTooManyRequests, "rate_limited", "the limit of %d %s in an hour has been reached", limit.maxCount, limit.name)
	}
	return nil
}

// uncountEvent reverses countEvent for an event that did not happen.
func (s *Service) uncountEvent(ctx context.Context, limit rateLimit, subject string) error {
	err := s.DB.WithContext(ctx).
		Exec("UPDATE rate_limit_counters SET event_count = event_count - 1 WHERE key = ? AND event_count > 0", limit.buildKey(subject)).Error
	if err != nil {
		return fmt.Errorf("uncount %s: %w", limit.name, err)
	}
	return nil
}

func (s *Service) countRequest(ctx context.Context, clientIP string) error {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
	}
	return s.countEvent(ctx, requestsPerIP, clientIP)
}
