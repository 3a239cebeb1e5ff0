// Package production builds the production binary and runs it as a child process on loopback, for
// the tests and the benchmark.
package production

import (
	"bufio"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
)

// BuildBinary compiles cmd/server into outputDirectory, as docs/deployment.md does, and returns its path.
func BuildBinary(ctx context.Context, outputDirectory string) (string, error) {
	path := filepath.Join(outputDirectory, "kindose-server")
	command := exec.CommandContext(ctx, "go", "build", "-o", path, "kindose/server/cmd/server")
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("go build: %w\n%s", err, output)
	}
	return path, nil
}

// Settings are the addresses of the services around the server.
type Settings struct {
	DatabaseURL     string
	RedisURL        string
	SMTPURL         string
	PushGatewayURL  string
	PortalDirectory string
}

// Process is a running server.
type Process struct {
	URL        string
	MetricsURL string
	JWTSecret  string

	command    *exec.Cmd
	logsCopied chan error
}

// StartProcess runs the binary on free ports and returns once it listens. Later log lines go to logs.
func StartProcess(ctx context.Context, binaryPath string, settings Settings, logs io.Writer) (*Process, error) {
	process := &Process{JWTSecret: rand.Text() + rand.Text(), command: exec.CommandContext(ctx, binaryPath), logsCopied: make(chan error, 1)}
	process.command.Env = append(os.Environ(),
		"DATABASE_URL="+settings.DatabaseURL, "REDIS_URL="+settings.RedisURL, "SMTP_URL="+settings.SMTPURL,
		"PUSH_GATEWAY_URL="+settings.PushGatewayURL, "PORTAL_DIRECTORY="+settings.PortalDirectory,
		"JWT_SECRET="+process.JWTSecret, "PUBLIC_URL=https://kindose.example.com",
		"LISTEN_HOST=127.0.0.1", "PORT=0", "METRICS_ADDRESS=127.0.0.1:0",
	)
	output, err := process.command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := process.command.Start(); err != nil {
		return nil, err
	}
	reader := bufio.NewReader(output)
	firstLine, readErr := reader.ReadBytes('\n')
	go func() {
		_, err := io.Copy(logs, reader)
		process.logsCopied <- err
	}()
	var entry struct{ Address, MetricsAddress string }
	if readErr != nil || json.Unmarshal(firstLine, &entry) != nil || entry.Address == "" {
		return nil, errors.Join(fmt.Errorf("the server did not start: %s", firstLine), process.Stop())
	}
	process.URL, process.MetricsURL = "http://"+entry.Address, "http://"+entry.MetricsAddress+"/metrics"
	return process, nil
}

// Stop asks for a graceful shutdown and returns an error unless the exit status is 0.
func (p *Process) Stop() error {
	return errors.Join(p.command.Process.Signal(syscall.SIGTERM), <-p.logsCopied, p.command.Wait())
}
