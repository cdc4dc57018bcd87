from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from festoon import limits
from festoon.errors import InvalidInputError

# Naming the decoders keeps untrusted bytes away from Pillow's rarely used ones.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
SRGB_PROFILE = ImageCms.createProfile("sRGB")


@dataclass(frozen=True)
class EncodedPhoto:
    jpeg: bytes
    width: int
    height: int


def encode_photo(upload: bytes) -> EncodedPhoto:
    """Return an upright sRGB JPEG within the size limit and without any metadata."""
    try:
        pixels = decode_pixels(upload)
    except Image.DecompressionBombError as error:
        raise create_pixel_count_error() from error
    except (OSError, ValueError, SyntaxError, ImageCms.PyCMSError) as error:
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
    with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > limits.MAX_PHOTO_PIXEL_COUNT:
            raise create_pixel_count_error()
        scale = min(1.0, limits.PHOTO_LONG_EDGE_PIXELS / max(image.size))
        # A JPEG then decodes at a reduced scale, which bounds the worker's memory.
        image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
        icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
        ImageOps.exif_transpose(image, in_place=True)
        pixels = image.convert("RGBA" if image.has_transparency_data else "RGB")

    pixels.thumbnail((limits.PHOTO_LONG_EDGE_PIXELS, limits.PHOTO_LONG_EDGE_PIXELS))
    if icc_profile:
        # Phones shoot in Display P3, which looks washed out once its profile is removed.
        source_profile = ImageCms.ImageCmsProfile(BytesIO(icc_profile))
        ImageCms.profileToProfile(pixels, source_profile, SRGB_PROFILE, inPlace=True)
    return pixels


def create_pixel_count_error() -> InvalidInputError:
    megapixel_count = limits.MAX_PHOTO_PIXEL_COUNT // 1_000_000
    return InvalidInputError(
        {"body": f"That photo is too large. Use one under {megapixel_count} megapixels."},
        code="photo_too_large",
    )
