from base64 import b64decode
from datetime import UTC, datetime
from itertools import pairwise
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from festoon.services.purchases import UNLOCK_PRODUCT_ID, InvalidReceiptError

RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_CA_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    InvalidSignature,
    UnsupportedAlgorithm,
    KeyError,
    TypeError,
    ValueError,
)


def verify_apple_receipt(
    receipt: str, *, root_certificate: x509.Certificate, bundle_id: str, allow_sandbox: bool
) -> str:
    """Verify a StoreKit 2 signed transaction, and return its `originalTransactionId`."""
    try:
        transaction = decode_signed_transaction(receipt, root_certificate)
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError from error

    environments = ("Production", "Sandbox") if allow_sandbox else ("Production",)
    if (
        transaction.get("bundleId") != bundle_id
        or transaction.get("productId") != UNLOCK_PRODUCT_ID
        or transaction.get("environment") not in environments
        or "originalTransactionId" not in transaction
    ):
        raise InvalidReceiptError
    if "revocationDate" in transaction:
        raise InvalidReceiptError("That purchase was refunded, so it no longer unlocks Festoon.")
    return str(transaction["originalTransactionId"])


def decode_signed_transaction(receipt: str, root_certificate: x509.Certificate) -> dict[str, Any]:
    # The third certificate is the sender's claim about the root, and is never trusted.
    leaf, intermediate, _ = (
        x509.load_der_x509_certificate(b64decode(encoded_certificate))
        for encoded_certificate in jwt.get_unverified_header(receipt)["x5c"]
    )
    chain = [leaf, intermediate, root_certificate]
    for certificate, issuer in pairwise(chain):
        certificate.verify_directly_issued_by(issuer)
        if not issuer.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise ValueError(f"issuer={issuer.subject} is not a CA")
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    intermediate.extensions.get_extension_for_oid(DEVELOPER_RELATIONS_CA_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError(f"leaf key has type {type(public_key).__name__}, expected an EC key")
    transaction = jwt.decode(receipt, jwt.Key.load(public_key, "ES256"))

    # A restored purchase can be older than the leaf's lifetime, so validity counts at signing.
    signed_at = datetime.fromtimestamp(transaction["signedDate"] / 1000, UTC)
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError(f"subject={certificate.subject} is not valid at {signed_at}")
    return transaction
