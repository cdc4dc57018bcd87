"""The URLs of the hashed files that `npm run build -w guest-page` wrote."""

from functools import lru_cache
from pathlib import Path

from festoon.config import Settings
from festoon.schemas.base import Schema


class DesignAssets(Schema):
    id: str
    occasion_id: str
    description: str
    theme_color: str
    scene_url: str
    placeholder_url: str
    poster_url: str
    preview_url: str


class Manifest(Schema):
    script_url: str
    stylesheet_url: str
    favicon_url: str
    icon_symbols: str
    font_urls: list[str]
    designs: list[DesignAssets]

    def get_design(self, design_id: str, occasion_id: str) -> DesignAssets:
        """An app newer than this server can name an unknown design, which gets a substitute."""
        designs = [item for item in self.designs if item.occasion_id == occasion_id] or self.designs
        return next((design for design in designs if design.id == design_id), designs[0])


@lru_cache(maxsize=1)
def parse_manifest(path: Path, _modified_time_ns: int) -> Manifest:
    return Manifest.model_validate_json(path.read_bytes())


def load_manifest(settings: Settings) -> Manifest:
    """The cache key holds the modification time, so that a rebuild needs no restart."""
    path = settings.guest_page_directory / "manifest.json"
    return parse_manifest(path, path.stat().st_mtime_ns)
