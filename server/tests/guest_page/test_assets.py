import pytest

from festoon.services.guest_page.manifest import load_manifest


@pytest.fixture
def manifest(settings):
    return load_manifest(settings)


@pytest.mark.parametrize(
    ("accepted", "expected"),
    [("gzip, deflate, br", "br"), ("gzip", "gzip"), ("identity", None)],
)
def test_script_is_served_in_the_best_accepted_encoding(client, manifest, accepted, expected):
    response = client.head(manifest.script_url, headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.headers["Content-Type"].startswith("text/javascript")


def test_compressed_scene_decodes_to_lottie(client, manifest):
    response = client.get(manifest.designs[0].scene_url, headers={"Accept-Encoding": "gzip"})

    assert [marker["cm"] for marker in response.json()["markers"]] == ["intro", "loop"]


def test_asset_is_cached_for_a_year(client, manifest):
    response = client.get(manifest.designs[0].poster_url)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"
    assert response.headers["Content-Type"] == "image/webp"


@pytest.mark.parametrize("path", ["missing.js", "%2e%2e/manifest.json", "%00.js"])
def test_other_path_is_an_uncached_404(client, path):
    response = client.get(f"/assets/{path}")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")
