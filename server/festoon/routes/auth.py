from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks, Response

from festoon.routes.dependencies import ClientAddressDep, RateLimiterDep, SessionDep, SettingsDep
from festoon.routes.host_dependencies import AuthenticationDep
from festoon.schemas.accounts import (
    AuthSession,
    LoginRequest,
    MagicCodeRequest,
    MagicLinkRequest,
    SignupRequest,
)
from festoon.schemas.errors import document_errors
from festoon.services import account_mail, accounts, magic_links, sessions
from festoon.services.rate_limits import RateLimit

router = APIRouter(prefix="/auth", tags=["accounts"], responses=document_errors(401, 429))

AUTH_BY_ADDRESS = RateLimit("auth-address", 200, timedelta(minutes=15))
LOGIN_BY_EMAIL = RateLimit("login-email", 10, timedelta(minutes=15))
MAGIC_LINK_BY_EMAIL = RateLimit("magic-link-email", 5, timedelta(minutes=15))
# Bounds the guesses at a 6-digit code, each of which allows 5.
MAGIC_LINK_BY_EMAIL_DAILY = RateLimit("magic-link-email-daily", 15, timedelta(days=1))


@router.post("/signup", responses=document_errors(409))
async def sign_up(
    request: SignupRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
    background_tasks: BackgroundTasks,
) -> AuthSession:
    await rate_limiter.enforce(AUTH_BY_ADDRESS, client_address)
    user = await accounts.create_user(session, request.email, request.password)
    background_tasks.add_task(account_mail.send_signup_mail, settings, user)
    return sessions.create_session(session, settings, user)


@router.post("/login")
async def log_in(
    request: LoginRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
) -> AuthSession:
    await rate_limiter.enforce(AUTH_BY_ADDRESS, client_address)
    await rate_limiter.enforce(LOGIN_BY_EMAIL, request.email)
    user = await accounts.check_credentials(session, request.email, request.password)
    return sessions.create_session(session, settings, user)


@router.post("/magic", status_code=202, response_class=Response)
async def send_magic_link(
    request: MagicLinkRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
) -> None:
    """Mail a link and a 6-digit code, whether or not the account exists."""
    await rate_limiter.enforce(AUTH_BY_ADDRESS, client_address)
    await rate_limiter.enforce(MAGIC_LINK_BY_EMAIL, request.email)
    await rate_limiter.enforce(MAGIC_LINK_BY_EMAIL_DAILY, request.email)
    code = await magic_links.create_magic_code(session, settings, request.email)
    # A slow mail server must not hold a database connection.
    await session.commit()
    await account_mail.send_magic_link_mail(settings, request.email, code)


@router.post("/magic/verify")
async def verify_magic_code(
    request: MagicCodeRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
) -> AuthSession:
    """For 30 minutes the new session may set a password without the current one."""
    await rate_limiter.enforce(AUTH_BY_ADDRESS, client_address)
    user = await magic_links.redeem_magic_code(session, settings, request.email, request.code)
    return sessions.create_session(session, settings, user, allow_password_reset=True)


@router.post("/logout", status_code=204)
async def log_out(session: SessionDep, authentication: AuthenticationDep) -> None:
    await sessions.revoke_session(session, authentication.user_session)
