from datetime import timedelta

from fastapi import APIRouter, Request, Response

from festoon.routes.dependencies import RateLimiterDep, SessionDep, SettingsDep, get_app_context
from festoon.routes.host_dependencies import AuthenticationDep, UserDep
from festoon.schemas.accounts import PasswordChangeRequest, PurchaseRequest, User
from festoon.schemas.errors import document_errors
from festoon.services import account_mail, accounts, purchases
from festoon.services.rate_limits import RateLimit

router = APIRouter(tags=["accounts"], responses=document_errors(401))

PASSWORD_CHANGE_BY_USER = RateLimit("password-change", 10, timedelta(minutes=15))
VERIFICATION_MAIL_BY_EMAIL = RateLimit("verification-mail", 5, timedelta(hours=1))


@router.get("/me")
async def get_account(user: UserDep) -> User:
    return User.model_validate(user)


@router.delete("/me", status_code=204)
async def delete_account(session: SessionDep, user: UserDep) -> None:
    await accounts.delete_account(session, user)


@router.put("/me/password", responses=document_errors(403, 429))
async def change_password(
    request: PasswordChangeRequest,
    session: SessionDep,
    authentication: AuthenticationDep,
    rate_limiter: RateLimiterDep,
) -> User:
    """Set or change the password. This session stays valid and every other one is revoked."""
    await rate_limiter.enforce(PASSWORD_CHANGE_BY_USER, str(authentication.user.id))
    await accounts.change_password(session, authentication, request)
    return User.model_validate(authentication.user)


@router.post(
    "/me/verification-mail",
    status_code=202,
    response_class=Response,
    responses=document_errors(429),
)
async def resend_verification_mail(
    session: SessionDep, settings: SettingsDep, user: UserDep, rate_limiter: RateLimiterDep
) -> None:
    # A slow mail server must not hold a database connection.
    await session.commit()
    if not user.email_verified:
        await rate_limiter.enforce(VERIFICATION_MAIL_BY_EMAIL, user.email)
        await account_mail.send_verification_mail(settings, user)


@router.post("/purchase/verify", responses=document_errors(409))
async def verify_purchase(
    purchase: PurchaseRequest, request: Request, session: SessionDep, user: UserDep
) -> User:
    """Codes: 422 `invalid_receipt` and `purchase_pending`, 409 `purchase_in_use`."""
    transaction_id = get_app_context(request).verify_receipt(purchase.store, purchase.receipt)
    await purchases.record_purchase(session, user, purchase.store, transaction_id)
    return User.model_validate(user)
