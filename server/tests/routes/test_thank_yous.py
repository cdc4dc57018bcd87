import os
from io import BytesIO

import pytest
from PIL import Image

from festoon import limits
from festoon.services import photos
from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.factories import create_id, encode_image
from tests.fixtures.host import get_error, read_json


@pytest.fixture
def event(host):
    return host.create_past_event()


@pytest.fixture
def path(event):
    return f"/events/{event.id}/thank-you"


def get_photo_ids(host, path):
    return [photo["id"] for photo in read_json(host.get(path))["photos"]]


def test_saved_card_is_not_sent_yet(host, path):
    host.put(path, json={"message": "Thank you!\n"})

    assert read_json(host.get(path)) == {"message": "Thank you!\n", "photos": [], "sentAt": None}


def test_card_before_the_event_ends_returns_409(host):
    event = host.create_sent_event()

    responses = [
        host.put(f"/events/{event.id}/thank-you", json={"message": "Thanks"}),
        host.try_upload_photo(event.id),
    ]

    assert [get_error(response) for response in responses] == [(409, "event_not_ended")] * 2


def test_sent_record_publishes_the_card_and_marks_its_guest(host, event, path):
    host.put(path, json={"message": "Thanks"})

    host.record_sent(event.id, event.guest_ids[:1], kind="thankYou")

    card = read_json(host.get(path))
    assert card["message"] == "Thanks"
    assert host.get_event(event.id)["thankYouSentAt"] == card["sentAt"] is not None
    guests = host.get_replies(event.id)["guests"]
    assert [guest["thankedAt"] is not None for guest in guests] == [True, False]


def test_undoing_the_only_sent_record_unpublishes_the_card(host, event, path):
    record = host.record_sent(event.id, event.guest_ids, kind="thankYou")

    host.delete(f"/events/{event.id}/sent/{record['id']}")

    assert read_json(host.get(path))["sentAt"] is None


def test_free_plan_saves_the_card_and_refuses_photos(free_host):
    event = free_host.create_past_event()

    response = free_host.put(f"/events/{event.id}/thank-you", json={"message": "Thanks"})

    assert response.status_code == 200
    assert get_error(free_host.try_upload_photo(event.id)) == (402, "photo_limit")


def test_owner_downloads_the_resized_photo(host, event, path):
    photo = host.upload_photo(event.id, encode_image(Image.new("RGB", (3200, 2400))))

    response = host.get(f"{path}/photos/{photo['id']}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == (1600, 1200)
    assert (photo["width"], photo["height"]) == (1600, 1200)


def test_racing_uploads_stop_at_six(host, event, path):
    responses = run_concurrently(lambda _: host.try_upload_photo(event.id), range(9))

    assert get_sorted_status_codes(responses) == [200] * 6 + [409] * 3
    assert len(get_photo_ids(host, path)) == 6


def test_retry_of_the_sixth_upload_succeeds(host, event):
    *_, last_photo = [host.upload_photo(event.id) for _ in range(6)]

    assert read_json(host.try_upload_photo(event.id, photo_id=last_photo["id"])) == last_photo


def test_decoding_a_photo_holds_no_database_connection(host, event, database, monkeypatch):
    connection_counts = []
    encode_photo = photos.encode_photo

    def count_connections_and_encode(file):
        connection_counts.append(database.context.engine.pool.checkedout())
        return encode_photo(file)

    monkeypatch.setattr(photos, "encode_photo", count_connections_and_encode)

    host.upload_photo(event.id)

    assert connection_counts == [0]


def test_reordering_keeps_unlisted_photos_last(host, event, path):
    first, second, third = (host.upload_photo(event.id)["id"] for _ in range(3))

    host.put(path, json={"message": "", "photoIds": [third, create_id(), second]})

    assert get_photo_ids(host, path) == [third, second, first]


def test_deleted_photo_is_no_longer_served(host, event, path):
    photo_path = f"{path}/photos/{host.upload_photo(event.id)['id']}"

    assert [host.delete(photo_path).status_code for _ in range(2)] == [204, 204]
    assert host.get(photo_path).status_code == 404


def test_non_image_returns_422(host, event):
    assert get_error(host.try_upload_photo(event.id, b"%PDF-1.7")) == (422, "invalid_photo")


def test_photo_may_exceed_the_json_body_limit(host, event):
    noise = Image.frombytes("RGB", (1000, 1000), os.urandom(3_000_000))
    content = encode_image(noise, "PNG", compress_level=0)
    assert len(content) > limits.MAX_JSON_BODY_BYTES

    assert host.try_upload_photo(event.id, content).status_code == 200


def test_file_over_15_megabytes_returns_413(host, event):
    assert host.try_upload_photo(event.id, bytes(limits.MAX_PHOTO_BYTES + 1)).status_code == 413
