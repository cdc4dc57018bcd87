import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding

from festoon.config import StoreSettings
from festoon.errors import UnavailableError
from festoon.services.purchases import InvalidReceiptError
from festoon.services.receipts.stores import create_store_verifier
from tests.fixtures.receipts import (
    create_apple_chain,
    create_signer,
    encode_license_key,
    get_milliseconds,
    sign_apple_receipt,
    sign_google_receipt,
)

ROOT = create_signer("Root")
CHAIN = create_apple_chain(ROOT)
GOOGLE_KEY = rsa.generate_private_key(65537, 2048)


@pytest.fixture
def store_settings(tmp_path):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(ROOT.certificate.public_bytes(Encoding.DER))
    return StoreSettings(
        apple_root_certificate=root_path, google_license_key=encode_license_key(GOOGLE_KEY)
    )


@pytest.fixture
def verify_receipt(store_settings):
    return create_store_verifier(store_settings)


def test_apple_receipt_returns_the_original_transaction_id(verify_receipt):
    assert verify_receipt("apple", sign_apple_receipt(CHAIN)) == "2000000001"


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other_product"},
        {"revocationDate": get_milliseconds(2021)},
        {"environment": "Xcode"},
        {"signedDate": get_milliseconds(2019)},
        {"signedDate": get_milliseconds(2023)},
        {"signedDate": None},
    ],
    ids=str,
)
def test_apple_receipt_with_a_wrong_field_is_refused(verify_receipt, fields):
    with pytest.raises(InvalidReceiptError):
        verify_receipt("apple", sign_apple_receipt(CHAIN, **fields))


FORGED_CHAINS = {
    "own_root_with_the_same_name": create_apple_chain(create_signer("Root")),
    "real_root_appended": [*create_apple_chain(create_signer("Root"))[:2], ROOT],
    "leaf_from_another_issuer": [create_apple_chain(ROOT)[0], *CHAIN[1:]],
    "leaf_without_oid": create_apple_chain(ROOT, leaf_oid=None),
    "intermediate_without_oid": create_apple_chain(ROOT, intermediate_oid=None),
    "intermediate_is_not_a_ca": create_apple_chain(ROOT, is_intermediate_ca=False),
    "two_certificates": CHAIN[:2],
}


@pytest.mark.parametrize("chain_name", FORGED_CHAINS)
def test_apple_receipt_with_a_forged_chain_is_refused(verify_receipt, chain_name):
    with pytest.raises(InvalidReceiptError):
        verify_receipt("apple", sign_apple_receipt(FORGED_CHAINS[chain_name]))


def test_apple_receipt_signed_by_another_key_is_refused(verify_receipt):
    receipt = sign_apple_receipt(CHAIN, signing_key=ec.generate_private_key(ec.SECP256R1()))

    with pytest.raises(InvalidReceiptError):
        verify_receipt("apple", receipt)


def test_apple_sandbox_receipt_is_accepted_by_default(verify_receipt):
    assert verify_receipt("apple", sign_apple_receipt(CHAIN, environment="Sandbox"))


def test_apple_sandbox_receipt_is_refused_when_disallowed(store_settings):
    store_settings.apple_allow_sandbox = False
    receipt = sign_apple_receipt(CHAIN, environment="Sandbox")

    with pytest.raises(InvalidReceiptError):
        create_store_verifier(store_settings)("apple", receipt)


@pytest.mark.parametrize("fields", [{}, {"productId": None, "productIds": ["unlock_all"]}], ids=str)
def test_google_receipt_returns_the_purchase_token(verify_receipt, fields):
    assert verify_receipt("google", sign_google_receipt(GOOGLE_KEY, **fields)) == "purchase-token"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"packageName": "com.example.other"}, "invalid_receipt"),
        ({"productId": "other_product"}, "invalid_receipt"),
        ({"purchaseState": 1}, "invalid_receipt"),
        ({"purchaseState": 4}, "purchase_pending"),
    ],
    ids=str,
)
def test_google_receipt_with_a_wrong_field_is_refused(verify_receipt, fields, expected_code):
    with pytest.raises(InvalidReceiptError, match=expected_code):
        verify_receipt("google", sign_google_receipt(GOOGLE_KEY, **fields))


def test_google_receipt_changed_after_signing_is_refused(verify_receipt):
    receipt = sign_google_receipt(GOOGLE_KEY).replace("purchase-token", "another-token")

    with pytest.raises(InvalidReceiptError):
        verify_receipt("google", receipt)


def test_google_receipt_signed_by_another_key_is_refused(verify_receipt):
    with pytest.raises(InvalidReceiptError):
        verify_receipt("google", sign_google_receipt(rsa.generate_private_key(65537, 2048)))


@pytest.mark.parametrize("store", ["apple", "google"])
@pytest.mark.parametrize("receipt", ["", "dev-1", "é.é.é", "e30.e30.", "[]", "{}"])
def test_malformed_receipt_is_refused(verify_receipt, store, receipt):
    with pytest.raises(InvalidReceiptError):
        verify_receipt(store, receipt)


def test_unconfigured_store_is_unavailable():
    verify_receipt = create_store_verifier(StoreSettings(apple_root_certificate=None))

    with pytest.raises(UnavailableError, match="store_not_configured"):
        verify_receipt("apple", sign_apple_receipt(CHAIN))
