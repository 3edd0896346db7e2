package clock

import (
	"fmt"
	"path"
	"sync"
	"time"
	_ "time/tzdata" // The binary must resolve zones on hosts without a zoneinfo directory.
)

// locationsByName avoids the file read that time.LoadLocation makes on every call.
var locationsByName sync.Map

// LoadLocation returns the location for an IANA time zone name.
func LoadLocation(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	// The zoneinfo directory also resolves "Australia//Sydney", and such spellings would grow the cache without bound.
	if err != nil || name != path.Clean(name) || name == "Local" {
		return nil, fmt.Errorf("%q is not an IANA time zone name such as Australia/Sydney", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}
