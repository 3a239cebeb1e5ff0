// Package web serves the pages beside the API: the portal's build and the landing pages of mail links.
package web

import (
	"fmt"
	"io/fs"
	"net/http"
	"net/url"
	"os"
	"strings"

	"github.com/labstack/echo/v4"
)

const (
	portalPath = "/portal/"
	indexFile  = "index.html"
	// Vite puts a content hash in each name below this directory.
	assetDirectory = "assets/"
)

// RegisterPortal serves the portal's build from directory.
func RegisterPortal(router *echo.Echo, directory string, publicURL *url.URL) {
	files := os.DirFS(directory)
	// Safari does not count WebSockets as 'self'.
	socketOrigin := strings.Replace(publicURL.Scheme, "http", "ws", 1) + "://" + publicURL.Host
	policy := fmt.Sprintf("default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "+
		"connect-src 'self' %s; base-uri 'none'; form-action 'none'; frame-ancestors 'none'", socketOrigin)

	methods := []string{http.MethodGet, http.MethodHead}
	redirectToPortal := func(c echo.Context) error { return c.Redirect(http.StatusFound, portalPath) }
	router.Match(methods, "/", redirectToPortal)
	router.Match(methods, strings.TrimSuffix(portalPath, "/"), redirectToPortal)
	router.Match(methods, portalPath+"*", func(c echo.Context) error {
		name, cacheControl := c.Param("*"), "no-cache"
		info, err := fs.Stat(files, name)
		isFile, isAsset := err == nil && !info.IsDir(), strings.HasPrefix(name, assetDirectory)
		switch {
		case isFile && isAsset:
			cacheControl = "public, max-age=31536000, immutable"
		case isAsset:
			return echo.ErrNotFound
		case !isFile:
			// The portal's router resolves every other path.
			name = indexFile
		}
		setPageHeaders(c, policy)
		c.Response().Header().Set(echo.HeaderCacheControl, cacheControl)
		return echo.StaticFileHandler(name, files)(c)
	})
}

// CheckPortalDirectory reports an error unless directory holds a portal build.
func CheckPortalDirectory(directory string) error {
	_, err := fs.Stat(os.DirFS(directory), indexFile)
	return err
}

func setPageHeaders(c echo.Context, policy string) {
	c.Response().Header().Set(echo.HeaderContentSecurityPolicy, policy)
	c.Response().Header().Set(echo.HeaderReferrerPolicy, "no-referrer")
}
