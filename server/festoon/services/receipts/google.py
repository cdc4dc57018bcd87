from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA1
from pydantic import Base64Bytes, Field

from festoon.schemas.base import Schema
from festoon.services.purchases import UNLOCK_PRODUCT_ID, InvalidReceiptError

# The values in the signed JSON, which differ from those of `Purchase.PurchaseState`.
PURCHASED_STATE = 0
PENDING_STATE = 4


class SignedPurchase(Schema):
    purchase_data: str
    signature: Base64Bytes


class PurchaseData(Schema):
    package_name: str
    product_id: str | None = None
    product_ids: list[str] = Field(default_factory=list)
    purchase_state: int
    purchase_token: str


def verify_google_receipt(receipt: str, *, license_key: RSAPublicKey, package_name: str) -> str:
    """Verify a Play Billing purchase against its signature, and return its `purchaseToken`."""
    try:
        signed = SignedPurchase.model_validate_json(receipt)
        # Google Play signs with SHA1withRSA and offers nothing else.
        license_key.verify(signed.signature, signed.purchase_data.encode(), PKCS1v15(), SHA1())  # noqa: S303
        purchase = PurchaseData.model_validate_json(signed.purchase_data)
    except (InvalidSignature, ValueError) as error:
        raise InvalidReceiptError from error

    product_ids = [purchase.product_id, *purchase.product_ids]
    if purchase.package_name != package_name or UNLOCK_PRODUCT_ID not in product_ids:
        raise InvalidReceiptError
    if purchase.purchase_state == PENDING_STATE:
        raise InvalidReceiptError(
            "Your payment is still pending. Tap Restore once it has gone through.",
            code="purchase_pending",
        )
    if purchase.purchase_state != PURCHASED_STATE:
        raise InvalidReceiptError
    return purchase.purchase_token
