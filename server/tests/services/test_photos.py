from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from festoon.errors import InvalidInputError
from festoon.services.photos import SRGB_PROFILE, encode_photo
from tests.fixtures.factories import encode_image

ROTATE_90_CLOCKWISE = 6


def decode_result(upload):
    return Image.open(BytesIO(encode_photo(BytesIO(upload)).jpeg))


def get_error_code(upload):
    with pytest.raises(InvalidInputError) as error:
        encode_photo(BytesIO(upload))
    return error.value.code


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "Example camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (37.0, 48.0, 0.0)
    return exif


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((900, 3600), (400, 1600)), ((40, 30), (40, 30))],
)
def test_long_edge_is_at_most_1600_pixels(size, expected_size):
    assert decode_result(encode_image(Image.new("RGB", size))).size == expected_size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_is_turned_upright(image_format):
    image = Image.new("RGB", (3200, 1600), "black")
    image.paste("white", (0, 0, 1600, 1600))

    result = decode_result(encode_image(image, image_format, exif=create_exif()))

    assert result.size == (800, 1600)
    assert [result.getpixel((400, y)) for y in (100, 1500)] == [(255, 255, 255), (0, 0, 0)]


def test_strips_cover_an_image_whose_size_is_not_a_multiple_of_theirs():
    result = decode_result(encode_image(Image.new("P", (4801, 1001), 0), "PNG"))

    assert result.convert("L").getextrema() == (0, 0)


def test_all_metadata_is_removed():
    upload = encode_image(
        exif=create_exif(),
        comment="Example comment",
        xmp=b"<x:xmpmeta>Example</x:xmpmeta>",
        icc_profile=ImageCms.ImageCmsProfile(SRGB_PROFILE).tobytes(),
    )

    result = decode_result(upload + b"Example trailer")

    assert [segment_name for segment_name, _ in result.applist] == ["APP0"]
    assert b"Example" not in result.fp.getvalue()


def test_damaged_color_profile_is_ignored():
    assert decode_result(encode_image(icc_profile=b"not a profile")).size == (40, 30)


def test_transparency_becomes_white():
    upload = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert decode_result(upload).getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(("mode", "image_format"), [("L", "JPEG"), ("CMYK", "JPEG"), ("P", "PNG")])
def test_supported_image_becomes_an_rgb_jpeg(mode, image_format):
    result = decode_result(encode_image(Image.new(mode, (8, 8)), image_format))

    assert (result.format, result.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize(
    "upload",
    [b"", b"<svg/>", encode_image(image_format="TIFF"), encode_image()[:-40]],
    ids=["empty", "svg", "tiff", "truncated"],
)
def test_unreadable_file_is_refused(upload):
    assert get_error_code(upload) == "invalid_photo"


@pytest.mark.parametrize("size", [(7100, 7100), (14_000, 14_000), (1, 65_536)])
def test_image_over_a_pixel_limit_is_refused(size):
    assert get_error_code(encode_image(Image.new("1", size), "PNG")) == "photo_too_large"


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    image_format=st.sampled_from(["JPEG", "PNG"]),
    replacements=st.dictionaries(st.integers(0, 300), st.integers(0, 255), max_size=4),
)
def test_corrupted_file_raises_only_invalid_input(image_format, replacements):
    upload = bytearray(encode_image(image_format=image_format, exif=create_exif()))
    for index, value in replacements.items():
        upload[index % len(upload)] = value

    with suppress(InvalidInputError):
        assert decode_result(bytes(upload)).format == "JPEG"


def test_webp_is_refused():
    assert get_error_code(encode_image(Image.new("RGB", (40, 30)), "WEBP")) == "invalid_photo"
