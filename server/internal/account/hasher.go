package account

import (
	"crypto/rand"
	"runtime"
	"sync"

	"golang.org/x/crypto/bcrypt"
)

// PasswordHasher runs bcrypt on at most half of the processors, so a burst of sign-ins cannot
// delay uploads and alerts.
type PasswordHasher struct {
	cost         int
	semaphore    chan struct{}
	getDummyHash func() ([]byte, error)
}

// NewPasswordHasher returns a hasher with a bcrypt cost.
func NewPasswordHasher(cost int) *PasswordHasher {
	return &PasswordHasher{
		cost:         cost,
		semaphore:    make(chan struct{}, max(1, runtime.GOMAXPROCS(0)/2)),
		getDummyHash: sync.OnceValues(func() ([]byte, error) { return bcrypt.GenerateFromPassword([]byte(rand.Text()), cost) }),
	}
}

func (h *PasswordHasher) hashPassword(password string) ([]byte, error) {
	h.semaphore <- struct{}{}
	defer func() { <-h.semaphore }()
	return bcrypt.GenerateFromPassword([]byte(password), h.cost)
}

// verifyPassword takes as long for the nil hash of an unknown account as for a real one.
func (h *PasswordHasher) verifyPassword(hash []byte, password string) (bool, error) {
	h.semaphore <- struct{}{}
	defer func() { <-h.semaphore }()
	if hash == nil {
		var err error
		if hash, err = h.getDummyHash(); err != nil {
			return false, err
		}
	}
	return bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil && len(password) <= maxPasswordBytes, nil
}
