import io
import itertools

import pytest
from PIL import ExifTags, Image

from wagdesk.core.errors import InvalidFieldsError
from wagdesk.pets.photo_encoding import TOO_MANY_PIXELS_MESSAGE, UNREADABLE_MESSAGE, encode_photo


def save_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_and_open(upload):
    return Image.open(io.BytesIO(encode_photo(upload, max_edge_px=100).content))


def get_refusal_message(upload):
    with pytest.raises(InvalidFieldsError) as refusal:
        encode_photo(upload, max_edge_px=100)
    return refusal.value.details["fields"]["file"]


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "RGBA"), ("WEBP", "RGB")],
)
def test_image_becomes_a_jpeg_within_the_edge_limit(image_format, mode):
    photo = encode_and_open(save_image(Image.new(mode, (400, 200)), image_format))

    assert (photo.format, photo.size) == ("JPEG", (100, 50))


def test_small_image_is_not_enlarged():
    assert encode_and_open(save_image(Image.new("RGB", (40, 20)), "PNG")).size == (40, 20)


def test_exif_orientation_is_applied():
    image = Image.new("L", (80, 40))
    image.paste(255, (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = encode_and_open(save_image(image, "JPEG", exif=exif)).convert("L")

    assert photo.size == (40, 80)
    assert (photo.getpixel((20, 20)), photo.getpixel((20, 60))) == (255, 0)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    metadata = {"exif": exif, "comment": b"private", "xmp": b"private", "icc_profile": b"private"}
    upload = save_image(Image.new("RGB", (40, 40)), "JPEG", **metadata)

    assert upload.count(b"private") == 4
    assert b"private" not in encode_photo(upload, max_edge_px=100).content


def test_transparent_pixels_become_white():
    photo = encode_and_open(save_image(Image.new("RGBA", (40, 40), (0, 0, 0, 0)), "PNG"))

    assert photo.getpixel((20, 20)) == (255, 255, 255)


@pytest.mark.parametrize("edge_px", [8000, 15000])
def test_pixel_limit_is_checked_from_the_header(edge_px):
    header = save_image(Image.new("1", (edge_px, edge_px)), "PNG")[:100]

    assert get_refusal_message(header) == TOO_MANY_PIXELS_MESSAGE


@pytest.mark.parametrize(
    "upload",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        save_image(Image.new("RGB", (40, 40)), "GIF"),
        save_image(Image.radial_gradient("L"), "JPEG")[:1000],
        save_image(Image.radial_gradient("L"), "PNG")[:1000],
        save_image(Image.radial_gradient("L"), "WEBP")[:500],
    ],
    ids=["empty", "svg", "gif", "truncated_jpeg", "truncated_png", "truncated_webp"],
)
def test_unreadable_file_is_refused(upload):
    assert get_refusal_message(upload) == UNREADABLE_MESSAGE


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_any_corrupt_byte_is_either_harmless_or_refused():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Sam", ExifTags.Base.XResolution: 72.0})
    upload = save_image(Image.new("L", (8, 8)), "JPEG", exif=exif)

    outcomes = set()
    for index, value in itertools.product(range(len(upload)), [0, 2, 7]):
        try:
            encode_photo(upload[:index] + bytes([value]) + upload[index + 1 :], max_edge_px=100)
            outcomes.add("encoded")
        except InvalidFieldsError:
            outcomes.add("refused")

    assert outcomes == {"encoded", "refused"}
