import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from festoon import limits
from festoon.errors import InvalidInputError

# Naming the decoders keeps untrusted bytes away from Pillow's rarely used ones.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# One photo at a time: a large PNG takes 200 MB to decode.
photo_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")


@dataclass(frozen=True)
class EncodedPhoto:
    jpeg: bytes
    width: int
    height: int


async def encode_photo_in_thread(upload: bytes) -> EncodedPhoto:
    return await asyncio.get_running_loop().run_in_executor(photo_executor, encode_photo, upload)


def encode_photo(upload: bytes) -> EncodedPhoto:
    """Return an upright sRGB JPEG within the size limit and without any metadata."""
    try:
        pixels = decode_pixels(upload)
    except Image.DecompressionBombError as error:
        megapixel_count = limits.MAX_PHOTO_PIXEL_COUNT // 1_000_000
        raise InvalidInputError(
            {"body": f"That photo is too large. Use one under {megapixel_count} megapixels."},
            code="photo_too_large",
        ) from error
    # Pillow's parsers raise many exception types for a damaged file, such as IndexError.
    except Exception as error:
        raise InvalidInputError(
            {"body": "That file isn't a photo we can read. Use a JPEG, PNG or WebP."},
            code="invalid_photo",
        ) from error

    # A new image has no `info`, from which Pillow would copy comments and profiles.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels if pixels.mode == "RGBA" else None)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return EncodedPhoto(output.getvalue(), canvas.width, canvas.height)


def decode_pixels(upload: bytes) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
    if image.width * image.height > limits.MAX_PHOTO_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size={image.size} is over MAX_PHOTO_PIXEL_COUNT")
    if image.mode not in ("RGB", "RGBA"):
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    # Resizing before anything else lets a JPEG decode at a reduced scale, in far less memory.
    image.thumbnail(
        (limits.PHOTO_LONG_EDGE_PIXELS, limits.PHOTO_LONG_EDGE_PIXELS), reducing_gap=1.5
    )
    ImageOps.exif_transpose(image, in_place=True)
    convert_to_srgb(image)
    return image


def convert_to_srgb(image: Image.Image) -> None:
    """Phones shoot in Display P3, which looks washed out once its profile is removed."""
    if icc_profile := image.info.get("icc_profile"):
        # A damaged profile, or one for another color mode, is no reason to refuse the photo.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(image, BytesIO(icc_profile), SRGB_PROFILE, inPlace=True)
