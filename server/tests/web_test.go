package tests

import (
	"net/http"
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
)

const portalIndex = "<!doctype html><title>Portal</title>"

func createPortalBuild(t *testing.T) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"dist/index.html":         {Data: []byte(portalIndex)},
		"dist/assets/main-1a2.js": {Data: []byte("export {};")},
		"outside.txt":             {Data: []byte("outside")},
	}))
	return directory + "/dist"
}

func startWithPortal(t *testing.T) *testServer {
	t.Helper()
	server := createDeployment(t)
	server.options.PortalDirectory = createPortalBuild(t)
	return server.start()
}

func TestPortal_EveryOtherPathAnswersWithIndexUnderThePolicy(t *testing.T) {
	server := startWithPortal(t)
	for _, path := range []string{"/portal/", "/portal/logbook", "/portal/assets", "/portal/../outside.txt", "/portal/%2e%2e/outside.txt"} {
		reply := server.send(http.MethodGet, path, nil).requireSuccess()

		require.Equal(t, portalIndex, string(reply.body), path)
		require.Equal(t, "no-cache", reply.header.Get("Cache-Control"))
		require.Contains(t, reply.header.Get("Content-Security-Policy"), "connect-src 'self' wss://kindose.example.com;")
	}
}

func TestPortal_AssetsAreImmutableOrNotFound(t *testing.T) {
	server := startWithPortal(t)

	require.Contains(t, server.send(http.MethodGet, "/portal/assets/main-1a2.js", nil).header.Get("Cache-Control"), "immutable")
	server.send(http.MethodGet, "/portal/assets/old.js", nil).requireProblem(api.ProblemCodeNotFound)
}

func TestPortal_RootRedirectsToIt(t *testing.T) {
	require.Equal(t, "/portal/", startWithPortal(t).send(http.MethodGet, "/", nil).header.Get("Location"))
}

func TestLinks_PageOpensAppWithEscapedParameters(t *testing.T) {
	server := startServer(t)

	page := string(server.send(http.MethodGet, "/links/reset-password?email=a%2Bb@example.com&resetCode=%22%3E%3Cscript%3E&other=1", nil).body)

	require.Contains(t, page, `href="kindose://reset-password?email=a%2Bb%40example.com&amp;resetCode=%22%3E%3Cscript%3E"`)
	require.NotContains(t, page, "<script")
	server.send(http.MethodGet, "/links/link.css", nil).requireSuccess()
}
