// Package config reads and checks the production server's environment.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"

	"kindose/server/internal/account"
	"kindose/server/internal/mail"
	"kindose/server/internal/web"
)

const (
	minSecretLength      = 32
	minSecretSymbolCount = 10
	gorushPushPath       = "/api/push"
)

// variables are the settings as the environment gives them; docs/deployment.md describes each.
type variables struct {
	DatabaseURL      string   `env:"DATABASE_URL,notEmpty"`
	RedisURL         string   `env:"REDIS_URL,notEmpty"`
	JWTSecret        string   `env:"JWT_SECRET,notEmpty"`
	RawSMTPURL       string   `env:"SMTP_URL,notEmpty"`
	RawPushURL       string   `env:"PUSH_GATEWAY_URL,notEmpty"`
	RawPublicURL     string   `env:"PUBLIC_URL,notEmpty"`
	Port             uint16   `env:"PORT,notEmpty"`
	ListenHost       string   `env:"LISTEN_HOST"`
	MetricsAddress   string   `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	PortalDirectory  string   `env:"PORTAL_DIRECTORY"`
	MailFrom         string   `env:"MAIL_FROM"`
	PushIOSTopic     string   `env:"PUSH_IOS_TOPIC" envDefault:"com.kindose.app"`
	DatabasePoolSize int      `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RawProxies       []string `env:"TRUSTED_PROXIES" envDefault:"127.0.0.0/8,::1/128"`
}

// Config is a checked configuration.
type Config struct {
	variables
	SMTPURL        *url.URL
	PushGatewayURL *url.URL
	PublicURL      *url.URL
	TrustedProxies []*net.IPNet
}

// Load checks the variables and reports every problem at once. No error repeats a value that may hold a secret.
func Load(environment map[string]string) (Config, error) {
	var config Config
	if err := env.ParseWithOptions(&config.variables, env.Options{Environment: environment}); err != nil {
		return Config{}, err
	}
	var smtpErr, pushErr, publicErr, proxyErr error
	config.SMTPURL, smtpErr = parseURL("SMTP_URL", config.RawSMTPURL, "smtp", "smtps")
	config.PushGatewayURL, pushErr = parseURL("PUSH_GATEWAY_URL", config.RawPushURL, "http", "https")
	config.PublicURL, publicErr = parsePublicURL(config.RawPublicURL)
	config.TrustedProxies, proxyErr = parseNetworks(config.RawProxies)
	if err := errors.Join(smtpErr, pushErr, publicErr, proxyErr, config.validate()); err != nil {
		return Config{}, err
	}
	if strings.Trim(config.PushGatewayURL.Path, "/") == "" {
		config.PushGatewayURL.Path = gorushPushPath
	}
	if config.MailFrom == "" {
		config.MailFrom = "no-reply@" + config.PublicURL.Hostname()
	}
	return config, nil
}

func (v variables) validate() error {
	var failures []error
	symbols := slices.Compact(slices.Sorted(slices.Values([]byte(v.JWTSecret))))
	if len(v.JWTSecret) < minSecretLength || len(symbols) < minSecretSymbolCount {
		failures = append(failures, fmt.Errorf("JWT_SECRET must have at least %d random characters: use `openssl rand -base64 48`", minSecretLength))
	}
	if v.DatabasePoolSize < 2 {
		failures = append(failures, fmt.Errorf("DATABASE_POOL_SIZE %d is below 2", v.DatabasePoolSize))
	}
	if _, err := account.ParseEmail(v.MailFrom); v.MailFrom != "" && err != nil {
		failures = append(failures, fmt.Errorf("MAIL_FROM: %w", err))
	}
	if v.PortalDirectory != "" {
		if err := web.CheckPortalDirectory(v.PortalDirectory); err != nil {
			failures = append(failures, fmt.Errorf("PORTAL_DIRECTORY %s holds no portal build: %w", v.PortalDirectory, err))
		}
	}
	return errors.Join(failures...)
}

func parseURL(name, value string, schemes ...string) (*url.URL, error) {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" || !slices.Contains(schemes, parsed.Scheme) {
		return nil, fmt.Errorf("%s must be a URL with the scheme %s", name, strings.Join(schemes, " or "))
	}
	return parsed, nil
}

func parsePublicURL(value string) (*url.URL, error) {
	parsed, err := parseURL("PUBLIC_URL", value, "https", "http")
	if err != nil {
		return nil, err
	}
	if (parsed.Scheme == "http" && !mail.IsLoopback(parsed.Hostname())) || strings.Trim(parsed.Path, "/") != "" {
		return nil, errors.New("PUBLIC_URL must be an https origin without a path")
	}
	return parsed, nil
}

func parseNetworks(values []string) ([]*net.IPNet, error) {
	networks := make([]*net.IPNet, len(values))
	for index, value := range values {
		var err error
		if _, networks[index], err = net.ParseCIDR(strings.TrimSpace(value)); err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
		}
	}
	return networks, nil
}
