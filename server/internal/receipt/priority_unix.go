//go:build unix

package receipt

import (
	"os"
	"syscall"
)

// tesseractNiceness lets the server's requests and PostgreSQL take the CPU from Tesseract.
const tesseractNiceness = 10

func lowerPriority(process *os.Process) {
	// This fails when the process has exited or the server's own niceness is higher, and both are harmless.
	_ = syscall.Setpriority(syscall.PRIO_PROCESS, process.Pid, tesseractNiceness)
}
