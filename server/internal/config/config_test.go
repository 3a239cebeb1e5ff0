package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://localhost/kindose",
		"REDIS_URL":        "redis://localhost",
		"JWT_SECRET":       "Zq3v8Lr1xT0bN7mKc5Hs2Wd9Yf4Gj6Ae",
		"SMTP_URL":         "smtp://user:secret@mail.example.com",
		"PUSH_GATEWAY_URL": "http://relay.example.com:8088",
		"PUBLIC_URL":       "https://kindose.example.com",
		"PORT":             "8080",
	}
}

func TestLoad_DerivesDefaults(t *testing.T) {
	config, err := Load(newEnvironment())

	require.NoError(t, err)
	require.Equal(t, "http://relay.example.com:8088/api/push", config.PushGatewayURL.String())
	require.Equal(t, "no-reply@kindose.example.com", config.MailFrom)
	require.Equal(t, "127.0.0.1:9090", config.MetricsAddress)
}

func TestLoad_NamesEachMissingVariable(t *testing.T) {
	for name := range newEnvironment() {
		environment := newEnvironment()
		delete(environment, name)

		_, err := Load(environment)

		require.ErrorContains(t, err, name)
	}
}

func TestLoad_NamesEachInvalidVariable(t *testing.T) {
	for _, variable := range [][2]string{
		{"JWT_SECRET", "short-secret"},
		{"JWT_SECRET", strings.Repeat("ab", 32)},
		{"SMTP_URL", "mail.example.com:25"},
		{"PUSH_GATEWAY_URL", "relay"},
		{"PUBLIC_URL", "http://kindose.example.com"},
		{"PUBLIC_URL", "https://example.com/kindose"},
		{"TRUSTED_PROXIES", "proxy"},
		{"MAIL_FROM", "nobody"},
		{"DATABASE_POOL_SIZE", "0"},
		{"PORTAL_DIRECTORY", t.TempDir()},
	} {
		environment := newEnvironment()
		environment[variable[0]] = variable[1]

		_, err := Load(environment)

		require.ErrorContains(t, err, variable[0], "value %q", variable[1])
	}
}

func TestLoad_KeepsPasswordOutOfError(t *testing.T) {
	environment := newEnvironment()
	environment["SMTP_URL"] = "smtp://user:hunter%2@mail.example.com"

	_, err := Load(environment)

	require.Error(t, err)
	require.NotContains(t, err.Error(), "hunter")
}
