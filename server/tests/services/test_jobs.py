from sqlalchemy import func, update

from festoon.db.models import UserSession
from festoon.services.jobs import delete_expired_rows


def test_cleanup_deletes_only_expired_sessions(host, free_host, database):
    database.execute(
        update(UserSession)
        .where(UserSession.user_id == host.user["id"])
        .values(expires_at=func.now())
    )

    database.call(delete_expired_rows, database.context.session_factory)

    assert database.count_rows(UserSession) == 1
    assert free_host.get("/me").status_code == 200
