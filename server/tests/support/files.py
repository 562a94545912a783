from base64 import b64encode
from io import BytesIO

from fpdf import FPDF
from PIL import Image, ImageDraw


def create_image(image_format="JPEG", *, size=(64, 48), color="teal", **save_options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()


def create_pdf():
    document = FPDF()
    document.add_page()
    return bytes(document.output())


def encode_png_data_uri(png):
    return "data:image/png;base64," + b64encode(png).decode()


def create_signature():
    image = Image.new("RGBA", (120, 40))
    ImageDraw.Draw(image).line([(5, 30), (40, 5), (115, 35)], fill="black")
    output = BytesIO()
    image.save(output, "PNG")
    return encode_png_data_uri(output.getvalue())
