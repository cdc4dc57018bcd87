import asyncio
import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import SecretStr

from festoon.services.mail import MailDeliveryError, create_mail, send_mail
from tests.fixtures.process import LOOPBACK, find_free_port
from tests.fixtures.waiting import TIMEOUT_SECONDS

pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH", "ignore:Session.login_data")

ENCODED_LINE_BREAK = "=?utf-8?q?=0D=0ABcc=3A_other=40example=2Ecom?="


def send(settings, email="ann@example.com", subject="Hello"):
    mail = create_mail(settings, email, subject, "verify_email", url="https://example.com")
    asyncio.run(send_mail(settings, mail))


@pytest.mark.parametrize(
    "subject", [f"Party {ENCODED_LINE_BREAK}", "عيد ميلاد 🎉 " * 9 + "!", "word " * 40 + "end"]
)
def test_subject_arrives_as_written(settings, inbox, subject):
    send(settings, subject=subject)

    [mail] = inbox.mails
    assert (mail.subject, mail.message["Bcc"]) == (subject, None)


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("o'neill+party@example.com", "o'neill+party@example.com"),
        ("josé@example.com", "josé@example.com"),
        ("ann@bücher.example.com", "ann@xn--bcher-kva.example.com"),
    ],
)
def test_mail_goes_to_exactly_its_recipient(settings, inbox, email, expected_recipient):
    send(settings, email)

    assert [mail.to for mail in inbox.mails] == [expected_recipient]


def test_address_with_an_encoded_word_returns_422(client):
    response = client.post("/auth/magic", json={"email": f"{ENCODED_LINE_BREAK}@example.com"})

    assert response.status_code == 422


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for the loopback address, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "SMTP")])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(LOOPBACK))]), False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_pem = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "smtp.pem"
    path.write_bytes(certificate.public_bytes(pem) + key_pem)
    return path


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == b"smtp password", handled=False)


@pytest.fixture(params=["starttls", "tls"])
def secure_settings(request, settings, inbox, certificate_path):
    """The settings for an SMTP server that requires TLS and a password."""
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }[request.param]
    controller = Controller(
        inbox,
        LOOPBACK,
        find_free_port(),
        ready_timeout=TIMEOUT_SECONDS,
        authenticator=check_password,
        auth_required=True,
        **options,
    )
    controller.start()
    yield settings.model_copy(
        update={
            "smtp_port": controller.port,
            "smtp_security": request.param,
            "smtp_username": "festoon",
            "smtp_password": SecretStr("smtp password"),
        }
    )
    controller.stop()


def test_mail_is_delivered_over_tls_with_a_password(
    secure_settings, inbox, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send(secure_settings)

    assert [mail.to for mail in inbox.mails] == ["ann@example.com"]


def test_untrusted_certificate_is_refused(secure_settings):
    with pytest.raises(MailDeliveryError) as error:
        send(secure_settings)

    assert isinstance(error.value.__cause__, ssl.SSLCertVerificationError)
