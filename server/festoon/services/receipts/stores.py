import logging
from base64 import b64decode
from collections.abc import Callable
from functools import partial
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.serialization import load_der_public_key

from festoon.config import StoreSettings
from festoon.errors import UnavailableError
from festoon.services.purchases import InvalidReceiptError, ReceiptVerifier
from festoon.services.receipts.apple import verify_apple_receipt
from festoon.services.receipts.google import verify_google_receipt

logger = logging.getLogger(__name__)

SETTING_NAMES_BY_STORE = {"apple": "APPLE_ROOT_CERTIFICATE", "google": "GOOGLE_LICENSE_KEY"}


def load_root_certificate(path: Path) -> x509.Certificate:
    try:
        return x509.load_der_x509_certificate(path.read_bytes())
    except ValueError as error:
        raise ValueError(f"APPLE_ROOT_CERTIFICATE={path} is not a DER certificate") from error


def load_license_key(encoded_key: str) -> RSAPublicKey:
    message = "GOOGLE_LICENSE_KEY is not a Base64-encoded RSA public key"
    try:
        license_key = load_der_public_key(b64decode(encoded_key))
    except ValueError as error:
        raise ValueError(message) from error
    if not isinstance(license_key, RSAPublicKey):
        raise ValueError(message)
    return license_key


def create_store_verifier(settings: StoreSettings) -> ReceiptVerifier:
    verifiers: dict[str, Callable[[str], str]] = {}
    if settings.apple_root_certificate:
        verifiers["apple"] = partial(
            verify_apple_receipt,
            root_certificate=load_root_certificate(settings.apple_root_certificate),
            bundle_id=settings.application_id,
            allow_sandbox=settings.apple_allow_sandbox,
        )
    if settings.google_license_key:
        verifiers["google"] = partial(
            verify_google_receipt,
            license_key=load_license_key(settings.google_license_key),
            package_name=settings.application_id,
        )

    def verify_receipt(store: str, receipt: str) -> str:
        if store not in SETTING_NAMES_BY_STORE:
            raise InvalidReceiptError
        if store not in verifiers:
            logger.error("Cannot verify a purchase: %s is not set", SETTING_NAMES_BY_STORE[store])
            raise UnavailableError(
                "We can't confirm purchases right now. Please try Restore later.",
                code="store_not_configured",
            )
        return verifiers[store](receipt)

    return verify_receipt
