package web

import (
	"bytes"
	"embed"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v4"

	"kindose/server/internal/mailcode"
)

const linkPolicy = "default-src 'none'; style-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed link.html link.css
var linkFiles embed.FS

var linkTemplate = template.Must(template.ParseFS(linkFiles, "link.html"))

type linkPage struct {
	Title   string
	Text    string
	AppLink template.URL
	// parameters are the only query parameters that reach the app.
	parameters []string
}

var linkPages = map[string]linkPage{
	"invites": {
		Title:      "You're invited to be a guardian",
		Text:       "Open Kindose on this phone to accept. If you're new, sign up as a guardian with the address that got the invite.",
		parameters: []string{"shareId", "inviteCode"},
	},
	"reset-password": {
		Title:      "Choose a new password",
		Text:       "Open Kindose on this phone to set your new password.",
		parameters: []string{"email", "resetCode"},
	},
}

// RegisterLinks serves the pages that open the app from a mail, since many mail programs do not
// link custom schemes. Loading a page uses up nothing, so a mail scanner cannot spoil a code.
func RegisterLinks(router *echo.Echo) {
	router.FileFS(mailcode.LinkPath+"link.css", "link.css", linkFiles)
	for route, page := range linkPages {
		router.GET(mailcode.LinkPath+route, func(c echo.Context) error { return renderLinkPage(c, route, page) })
	}
}

func renderLinkPage(c echo.Context, route string, page linkPage) error {
	pairs := make([]string, len(page.parameters))
	for index, name := range page.parameters {
		pairs[index] = name + "=" + url.QueryEscape(c.QueryParam(name))
	}
	page.AppLink = template.URL(mailcode.AppScheme + route + "?" + strings.Join(pairs, "&")) //nolint:gosec // Fixed scheme, escaped values.
	var content bytes.Buffer
	if err := linkTemplate.Execute(&content, page); err != nil {
		return err
	}
	setPageHeaders(c, linkPolicy)
	return c.HTMLBlob(http.StatusOK, content.Bytes())
}
