from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from festoon import limits
from festoon.schemas.base import Schema
from festoon.schemas.types import STORABLE, Instant, NormalizedEmail

MAX_RECEIPT_LENGTH = 32_768


def remove_code_separators(value: str) -> str:
    return "".join(character for character in value if character.isalnum())


Password = Annotated[str, Field(max_length=limits.MAX_PASSWORD_LENGTH), STORABLE]
NewPassword = Annotated[
    str,
    Field(min_length=limits.MIN_PASSWORD_LENGTH, max_length=limits.MAX_PASSWORD_LENGTH),
    STORABLE,
]
MagicCodeText = Annotated[
    str, Field(max_length=32), STORABLE, AfterValidator(remove_code_separators)
]


class SignupRequest(Schema):
    email: NormalizedEmail
    password: NewPassword


class LoginRequest(Schema):
    email: NormalizedEmail
    password: Password


class MagicLinkRequest(Schema):
    email: NormalizedEmail


class MagicCodeRequest(Schema):
    email: NormalizedEmail
    code: MagicCodeText


class PasswordChangeRequest(Schema):
    current_password: Password | None = Field(
        default=None,
        description="Not needed when the account has no password or a magic link just signed in.",
    )
    new_password: NewPassword


class PurchaseRequest(Schema):
    store: Literal["apple", "google", "dev"]
    receipt: Annotated[str, Field(max_length=MAX_RECEIPT_LENGTH), STORABLE] = Field(
        description="Apple: the transaction's JWS. "
        'Google: the JSON text `{"purchaseData": ..., "signature": ...}`.'
    )


class User(Schema):
    id: UUID
    email: str
    email_verified: bool
    has_password: bool
    unlocked: bool
    unlock_purchased_at: Instant | None
    created_at: Instant


class AuthSession(Schema):
    token: str
    user: User
