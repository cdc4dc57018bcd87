import traceback


def format_exception_without_values(error: BaseException) -> str:
    """Format the type and stack only: PostgreSQL's and SMTP's messages quote the user's data."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    cause = f" from {type(error.__cause__).__name__}" if error.__cause__ else ""
    return f"{type(error).__name__}{cause}\n{stack}"
