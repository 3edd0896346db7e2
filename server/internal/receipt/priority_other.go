//go:build !unix

package receipt

import "os"

// lowerPriority does nothing on systems without niceness.
func lowerPriority(*os.Process) {}
