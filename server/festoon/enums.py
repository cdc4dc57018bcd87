from enum import StrEnum


class EventStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    PAST = "past"


class GuestSource(StrEnum):
    MANUAL = "manual"
    CONTACTS = "contacts"
    PASTE = "paste"
    LIST = "list"
    GROUP = "group"


class ReplyStatus(StrEnum):
    YES = "yes"
    NO = "no"
    MAYBE = "maybe"


class GuestStatus(StrEnum):
    """`waiting` is opened with no reply; `unopened` is sent and not opened."""

    YES = "yes"
    MAYBE = "maybe"
    NO = "no"
    WAITING = "waiting"
    UNOPENED = "unopened"
    UNSENT = "unsent"


class GuestTokenKind(StrEnum):
    PERSONAL = "personal"
    # The former personal token of a duplicate that was merged into this guest.
    ALIAS = "alias"
    # Obtained by entering a phone number on the group-text page; hides the personal note.
    GROUP_TEXT = "group_text"


class SentKind(StrEnum):
    INVITATION = "invitation"
    REMINDER = "reminder"
    UPDATE = "update"
    THANK_YOU = "thankYou"


class SentVia(StrEnum):
    SMS = "sms"
    EMAIL = "email"
    LINK = "link"


class ChangeSubject(StrEnum):
    EVENT = "event"
    GUESTS = "guests"
    REPLIES = "replies"
    LIST = "list"
    ACCOUNT = "account"
