package lease

import "github.com/google/uuid"

// IdentityColumns selects an Identity from leases l and drivers d.
const IdentityColumns = "l.lease_ref, l.vehicle, l.rego, l.driver_id, d.driver_ref, d.name AS driver_name, d.email AS driver_email"

// Identity names a lease and its driver in a provider's lists.
type Identity struct {
	LeaseRef    string
	Vehicle     string
	Rego        string
	DriverID    uuid.UUID
	DriverRef   string
	DriverName  *string
	DriverEmail *string
}

// BuildIdentityJoin returns the joins that IdentityColumns needs. leaseIDColumn is SQL written in the source.
func BuildIdentityJoin(leaseIDColumn string) string {
	return "JOIN leases l ON l.id = " + leaseIDColumn + " JOIN drivers d ON d.id = l.driver_id"
}
