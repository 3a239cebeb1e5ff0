package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"kindose/server/api"
)

// SendTimeout bounds one request to the relay.
const SendTimeout = 5 * time.Second

const (
	maxResponseBytes = 1 << 20
	platformIOS      = 1
	platformAndroid  = 2
	// The app creates these channels and bundles this sound.
	dangerChannelID = "danger-v1"
	noticeChannelID = "notices-v1"
	alarmSoundFile  = "alarm.wav"
)

// The errors with which APNs and FCM report that the app is no longer installed.
var unregisteredErrors = []string{"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found"}

// GorushGateway posts to the operator's gorush relay, which must run with core.sync so that its
// answer reports failed pushes.
type GorushGateway struct {
	TokenStore
	URL *url.URL
	// IOSTopic is the app's bundle identifier.
	IOSTopic string
	Timeout  time.Duration
}

type gorushNotification struct {
	ID                string         `json:"notif_id"`
	Platform          int            `json:"platform"`
	Tokens            []string       `json:"tokens"`
	Title             string         `json:"title"`
	Message           string         `json:"message"`
	Priority          string         `json:"priority"`
	Data              map[string]any `json:"data"`
	Sound             string         `json:"sound,omitempty"`
	Topic             string         `json:"topic,omitempty"`
	PushType          string         `json:"push_type,omitempty"`
	InterruptionLevel string         `json:"interruption_level,omitempty"`
	Android           map[string]any `json:"android,omitempty"`
}

type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// Send implements Gateway.
func (g GorushGateway) Send(ctx context.Context, accountID uuid.UUID, notification Notification) error {
	var tokens []Token
	if err := g.DB.WithContext(ctx).Find(&tokens, "account_id = ?", accountID).Error; err != nil {
		return fmt.Errorf("list push tokens: %w", err)
	}
	if len(tokens) == 0 {
		return ErrNoToken
	}
	// One request per token: gorush's `counts` does not say which notification of several it dropped.
	results := make(chan error, len(tokens))
	for _, token := range tokens {
		go func() { results <- g.sendToToken(ctx, token, notification) }()
	}
	failures := make([]error, len(tokens))
	for index := range failures {
		failures[index] = <-results
	}
	if slices.Contains(failures, nil) {
		return nil
	}
	return errors.Join(failures...)
}

func (g GorushGateway) sendToToken(ctx context.Context, token Token, notification Notification) error {
	request, err := g.buildNotification(token, notification)
	if err != nil {
		return err
	}
	response, err := g.postNotification(ctx, request)
	if err != nil {
		return fmt.Errorf("post to the push relay: %w", err)
	}
	for _, entry := range response.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		failure := fmt.Errorf("%s push failed: %s", token.Platform, strings.ReplaceAll(entry.Error, token.Token, "[token]"))
		if slices.ContainsFunc(unregisteredErrors, func(text string) bool { return strings.Contains(entry.Error, text) }) {
			return errors.Join(failure, g.DB.WithContext(ctx).Delete(&Token{}, "token = ?", token.Token).Error)
		}
		return failure
	}
	if response.Counts == 0 {
		return fmt.Errorf("the push relay reported counts 0; is platform %s enabled?", token.Platform)
	}
	return nil
}

func (g GorushGateway) buildNotification(token Token, notification Notification) (gorushNotification, error) {
	request := gorushNotification{
		ID:       uuid.NewString(),
		Tokens:   []string{token.Token},
		Title:    notification.Title,
		Message:  notification.Body,
		Priority: "high",
	}
	sound, interruptionLevel, channelID := "default", "active", noticeChannelID
	if notification.IsUrgent {
		sound, interruptionLevel, channelID = alarmSoundFile, "time-sensitive", dangerChannelID
	}
	// expo-notifications reads custom data from `body`: an object on iOS, JSON text on Android.
	if token.Platform == api.PushTokenPlatformIos {
		request.Platform = platformIOS
		request.Topic = g.IOSTopic
		request.PushType = "alert"
		request.Sound = sound
		request.InterruptionLevel = interruptionLevel
		request.Data = map[string]any{"body": notification.Data}
		return request, nil
	}
	encodedData, err := json.Marshal(notification.Data)
	request.Platform = platformAndroid
	request.Data = map[string]any{"body": string(encodedData)}
	request.Android = map[string]any{"priority": "high", "notification": map[string]string{"channel_id": channelID}}
	return request, err
}

func (g GorushGateway) postNotification(ctx context.Context, notification gorushNotification) (gorushResponse, error) {
	ctx, cancel := context.WithTimeout(ctx, g.Timeout)
	defer cancel()

	var result gorushResponse
	body, err := json.Marshal(map[string]any{"notifications": []gorushNotification{notification}})
	if err != nil {
		return result, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.URL.String(), bytes.NewReader(body))
	if err != nil {
		return result, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return result, fmt.Errorf("status %d", response.StatusCode)
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result)
	return result, err
}
