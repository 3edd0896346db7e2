package console

import (
	"net/http"
	"strings"

	"novalane/server/internal/apperror"
)

// messagesByCode puts refusals in staff's words. A code that is not listed shows the error's own message.
var messagesByCode = map[string]string{
	"value_missing":          "Fill this in.",
	"file_missing":           "Choose a file to upload.",
	"invalid_text":           "Remove the unreadable characters and try again.",
	"invalid_email":          "Enter an email address, such as name@example.com.",
	"wrong_code":             "That code is wrong or has expired. Check it, or send a new one.",
	"no_staff_account":       "This email doesn't have console access. Ask your admin to add it.",
	"rate_limited":           "Too many tries. Wait an hour, then try again.",
	"mail_unavailable":       "We couldn't send the email. Try again in a minute.",
	"invalid_name":           "Enter the name that your drivers know you by.",
	"invalid_phone":          "Enter a phone number, such as 1300 555 123.",
	"invalid_url":            "Enter a web address, such as https://example.com.",
	"invalid_time_zone":      "Choose a time zone from the list.",
	"staff_email_in_use":     "This email already has console access.",
	"last_admin":             "There must always be an admin. Make someone else an admin first.",
	"stale_feed_key":         "The key has already been replaced, and can't be shown again. Replace it once more if you didn't copy it.",
	"stale_form":             "Not saved: this changed after you opened the form.",
	"stale_deduction":        "Not saved: the driver's deduction changed after you opened this request. Check the new estimate.",
	"import_in_progress":     "An import is running. Try again when it has finished.",
	"import_state_conflict":  "This import has already been confirmed or discarded.",
	"reason_required":        "Give a reason. The driver will see it.",
	"paid_on_in_future":      "The date paid can't be in the future.",
	"amount_out_of_range":    "Enter an amount of $0 or more.",
	"rate_out_of_range":      "Enter a rate above 0, such as 5.47.",
	"invalid_period":         "The period ends before it starts.",
	"unsupported_media_type": "This file isn't a complete PDF. Export it again.",
	"unknown_lease":          "No lease has this reference.",
	"invalid_file_name":      "Name the file like L-1001_2026-10-01_2026-12-31.pdf.",
	"already_reimbursed":     "Someone else got there first: those claims are already reimbursed.",
	"invalid_selection":      "Select from 1 to 200 claims.",
}

func describeError(appError *apperror.Error) string {
	if message, ok := messagesByCode[appError.Code]; ok {
		return message
	}
	return formatSentence(appError.Message)
}

// describeFieldError drops the field's name from message, which is shown under the field's label.
func describeFieldError(code, field, message string) string {
	if rest, ok := strings.CutPrefix(message, field+" "); ok {
		message = "this " + rest
	}
	return describeError(&apperror.Error{Code: code, Message: message})
}

type errorPage struct{ Icon, Title, Text string }

func describeErrorPage(err error) errorPage {
	appError, ok := apperror.From(err)
	switch {
	case !ok:
		return errorPage{"error", "Something went wrong", "The problem is on our side. Go back and try again in a moment."}
	case appError.Status == http.StatusNotFound:
		return errorPage{"search", "We can't find that", "It may have been removed, or the link may be incomplete."}
	case appError.Code == "admin_only":
		return errorPage{"lock", "Only admins can do this", "Ask one of your admins to make the change, or to make you an admin."}
	case appError.Code == "cross_origin":
		return errorPage{"lock", "Nothing was changed", "That request came from another website."}
	case appError.Status == http.StatusRequestEntityTooLarge:
		return errorPage{"upload", "That's too much to send at once", describeError(appError)}
	default:
		return errorPage{"error", "That didn't work", "The link or form wasn't complete. Go back and try again."}
	}
}

// newAlreadyDecidedError tells staff that their decision on a claim or request lost to an earlier one.
func newAlreadyDecidedError(entityName, state string) error {
	return apperror.Conflict("already_decided", "someone else got there first: this %s was already %s, so your decision wasn't saved", entityName, state)
}
