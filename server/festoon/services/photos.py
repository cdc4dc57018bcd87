import asyncio
from collections.abc import AsyncIterable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from math import ceil
from tempfile import SpooledTemporaryFile
from typing import IO

from PIL import Image, ImageCms, ImageOps

from festoon import limits
from festoon.errors import InvalidInputError

# Naming the decoders keeps untrusted bytes away from Pillow's rarely used ones.
# Not WebP: its decoder needs over 700 MB for a photo at the pixel limit.
ACCEPTED_FORMATS = ("JPEG", "PNG")
JPEG_QUALITY = 85
SRGB_PROFILE = ImageCms.createProfile("sRGB")
OUTPUT_ROWS_PER_STRIP = 8

# One photo at a time: only a baseline JPEG decodes without holding all of its pixels.
photo_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")


@dataclass(frozen=True)
class EncodedPhoto:
    jpeg: bytes
    width: int
    height: int


async def encode_upload(chunks: AsyncIterable[bytes]) -> EncodedPhoto:
    """A large upload waits for the decoder on disk."""
    with SpooledTemporaryFile(limits.MAX_SPOOLED_MEMORY_BYTES) as file:
        async for chunk in chunks:
            file.write(chunk)
        return await asyncio.get_running_loop().run_in_executor(photo_executor, encode_photo, file)


def encode_photo(file: IO[bytes]) -> EncodedPhoto:
    """Return an upright sRGB JPEG within the size limit and without any metadata."""
    try:
        image = decode_photo(file)
    except Image.DecompressionBombError as error:
        megapixel_count = limits.MAX_PHOTO_PIXEL_COUNT // 1_000_000
        raise InvalidInputError(
            {"body": f"That photo is too large. Use one under {megapixel_count} megapixels."},
            code="photo_too_large",
        ) from error
    # Pillow's parsers raise many exception types for a damaged file, such as IndexError.
    except Exception as error:
        raise InvalidInputError(
            {"body": "That file isn't a photo we can read. Use a JPEG or PNG."},
            code="invalid_photo",
        ) from error

    # Pillow would copy comments and profiles from `info`.
    image.info = {}
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return EncodedPhoto(output.getvalue(), image.width, image.height)


def decode_photo(file: IO[bytes]) -> Image.Image:
    image = decode_reduced_image(file)
    image.thumbnail((limits.PHOTO_LONG_EDGE_PIXELS, limits.PHOTO_LONG_EDGE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)
    convert_to_srgb(image)
    return image


def decode_reduced_image(file: IO[bytes]) -> Image.Image:
    """Return RGB on white, with a long edge under twice PHOTO_LONG_EDGE_PIXELS."""
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    if (
        source.width * source.height > limits.MAX_PHOTO_PIXEL_COUNT
        or max(source.size) > limits.MAX_PHOTO_EDGE_PIXELS
    ):
        raise Image.DecompressionBombError(f"size={source.size} is over the limit")
    # A JPEG then decodes at a half, a quarter or an eighth of its size.
    scale = limits.PHOTO_LONG_EDGE_PIXELS / max(source.size)
    source.draft(None, (ceil(source.width * scale), ceil(source.height * scale)))
    return reduce_in_strips(source, max(1, max(source.size) // limits.PHOTO_LONG_EDGE_PIXELS))


def reduce_in_strips(source: Image.Image, factor: int) -> Image.Image:
    """Converting the mode or reducing with alpha copies its input, so that is one strip."""
    output_size = (ceil(source.width / factor), ceil(source.height / factor))
    output = Image.new("RGB", output_size, "white")
    mode = "RGBA" if source.has_transparency_data else "RGB"
    strip_height = OUTPUT_ROWS_PER_STRIP * factor
    for top in range(0, source.height, strip_height):
        box = (0, top, source.width, min(top + strip_height, source.height))
        strip = source.crop(box).convert(mode).reduce(factor)
        output.paste(strip, (0, top // factor), mask=strip if mode == "RGBA" else None)
    output.info = source.info
    return output


def convert_to_srgb(image: Image.Image) -> None:
    """Phones shoot in Display P3, which looks washed out once its profile is removed."""
    if icc_profile := image.info.get("icc_profile"):
        # A damaged profile, or one for another color mode, is no reason to refuse the photo.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(image, BytesIO(icc_profile), SRGB_PROFILE, inPlace=True)
