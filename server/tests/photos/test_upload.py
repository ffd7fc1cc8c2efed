from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.community import encode_image, get_error, parse_success


def upload_and_download(caller, content, **parameters):
    url = parse_success(caller.upload_file("/media", content))["url"]
    return caller.get(url, **parameters).content


def encode_png(image):
    output_buffer = BytesIO()
    image.save(output_buffer, "PNG")
    return output_buffer.getvalue()


@pytest.mark.parametrize(
    ("size", "expected_size"), [("full", (1600, 800)), ("thumbnail", (240, 120))]
)
def test_photo_is_scaled_down(viewer, size, expected_size):
    content = upload_and_download(viewer, encode_image((2000, 1000)), size=size)
    assert Image.open(BytesIO(content)).size == expected_size


def test_exif_orientation_is_applied(viewer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = upload_and_download(viewer, encode_image((64, 48), exif=exif))
    assert Image.open(BytesIO(content)).size == (48, 64)


def test_metadata_is_dropped(viewer):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "private"
    source = encode_image(exif=exif, comment="private", xmp=b"private")
    assert b"private" not in upload_and_download(viewer, source)


def test_transparency_becomes_white(viewer):
    content = upload_and_download(viewer, encode_png(Image.new("RGBA", (8, 8))))
    assert Image.open(BytesIO(content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image()[:-400], encode_image(image_format="PNG")[:-400]],
    ids=["empty", "svg", "truncated_jpeg", "truncated_png"],
)
def test_invalid_image_is_refused(viewer, content):
    assert get_error(viewer.upload_file("/media", content)) == (422, "photo_invalid")


def test_file_over_5_mb_is_refused(viewer):
    content = encode_image().ljust(5 * 1024 * 1024 + 1, b"\0")
    assert get_error(viewer.upload_file("/media", content)) == (413, "photo_too_large")


def test_excessive_pixel_count_is_refused(viewer):
    content = encode_png(Image.new("1", (8000, 8000)))
    assert get_error(viewer.upload_file("/media", content)) == (413, "photo_too_large")


def test_oversized_body_is_refused_before_authentication(client):
    assert client.post("/media", files={"file": bytes(12_000_000)}).status_code == 413
