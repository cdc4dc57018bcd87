from festoon.services.purchases import InvalidReceiptError

DEV_RECEIPT_PREFIX = "dev-"


def verify_dev_receipt(store: str, receipt: str) -> str:
    if store != "dev" or not receipt.startswith(DEV_RECEIPT_PREFIX):
        raise InvalidReceiptError
    return receipt
