package auth

import (
	"fmt"
	"net/netip"
	"time"

	"setcall/server/internal/postgres"
)

// limitPolicy is a rate limit before it is bound to an address or a client.
type limitPolicy struct {
	// name is a plural noun phrase. It appears in the refusal and in the counter's key.
	name    string
	windows []limitWindow
}

type limitWindow struct {
	maxCount int
	duration time.Duration
	name     string
}

const day = 24 * time.Hour

// docs/members.md lists these values. The limits on a client are sized for a
// crew of 50 behind one venue address.
var (
	codesPerEmail = limitPolicy{"unused sign-in codes for this address", []limitWindow{
		{10, time.Hour, "an hour"}, {20, day, "a day"},
	}}
	codesPerClient = limitPolicy{"sign-in requests from this network", []limitWindow{
		{300, time.Hour, "an hour"}, {1000, day, "a day"},
	}}
	signInGuessesPerClient = limitPolicy{"wrong sign-in codes from this network", []limitWindow{
		{200, time.Hour, "an hour"}, {500, day, "a day"},
	}}
	pairGuessesPerClient = limitPolicy{"wrong pair codes from this network", []limitWindow{
		{60, 10 * time.Minute, "in 10 minutes"}, {300, day, "a day"},
	}}
	pairGuessesOverall = limitPolicy{"wrong pair codes on this server", []limitWindow{
		{300, 10 * time.Minute, "in 10 minutes"},
	}}
)

// getLimits returns the policy's limits on subject.
func (p limitPolicy) getLimits(subject string) []postgres.RateLimit {
	limits := make([]postgres.RateLimit, len(p.windows))
	for index, window := range p.windows {
		limits[index] = postgres.RateLimit{
			Key:      fmt.Sprintf("%s/%s/%s", p.name, window.duration, subject),
			MaxCount: window.maxCount,
			Window:   window.duration,
			Message:  fmt.Sprintf("Too many %s. The limit is %d %s.", p.name, window.maxCount, window.name),
		}
	}
	return limits
}

// getClientLimits treats an IPv6 /64 as one client, since one subscriber holds all of it.
func (p limitPolicy) getClientLimits(client netip.Addr) []postgres.RateLimit {
	if client.Is6() {
		client = netip.PrefixFrom(client, 64).Masked().Addr()
	}
	return p.getLimits(client.String())
}
