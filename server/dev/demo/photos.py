"""Pictures of plant-room equipment, drawn with Pillow."""

from decimal import Decimal
from functools import cache
from io import BytesIO
from math import cos, radians, sin

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageFont, ImageOps

from plantroom.buildings.schemas import EquipmentKind

_SIZE = (960, 720)
_STEEL = ("#3b4146", "#dfe4e7")
_COPPER = ("#55280f", "#eba670")
_BRASS = ("#574012", "#ecd083")
_RED = ("#4f0d0d", "#e2483d")
_BLUE = ("#0c2850", "#4a8fdc")

Box = tuple[int, int, int, int]
# The shadow and the highlight of a surface
Shades = tuple[str, str]


def _draw_cylinder(image: Image.Image, box: Box, shades: Shades, *, vertical: bool = False) -> None:
    size = (box[2] - box[0], box[3] - box[1])
    profile = bytes(int(255 * sin(radians(25 + 150 * step / 63)) ** 2) for step in range(64))
    shading = Image.frombytes("L", (64, 1) if vertical else (1, 64), profile).resize(size)
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, *size), min(size) // 8, fill=255)
    image.paste(ImageOps.colorize(shading, *shades), box[:2], mask)


def _draw_main_pipe(image: Image.Image, shades: Shades) -> None:
    _draw_cylinder(image, (-20, 375, 980, 465), shades)
    for x in (205, 240, 690, 725):
        _draw_cylinder(image, (x, 330, x + 30, 510), _STEEL)
    for x in (192, 677):
        for y in (342, 410, 480):
            _draw_cylinder(image, (x, y, x + 92, y + 18), _BRASS)


def _draw_dial(image: Image.Image, x: int, y: int, *, radius: int, needle_angle: int) -> None:
    def get_point(angle: int, share: float) -> tuple[float, float]:
        return x + radius * share * cos(radians(angle)), y + radius * share * sin(radians(angle))

    draw = ImageDraw.Draw(image)
    draw.circle((x, y), radius, fill="#f4f2ea", outline="#70777c", width=radius // 8)
    for angle in range(135, 406, 27):
        draw.line([get_point(angle, 0.64), get_point(angle, 0.8)], fill="#222222", width=3)
    draw.line([(x, y), get_point(needle_angle, 0.7)], fill="#b3261e", width=4)
    draw.circle((x, y), radius // 10, fill="#222222")


def _draw_label(image: Image.Image, x: int, y: int, text: str) -> None:
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((x - 55, y - 24, x + 55, y + 24), 5, fill="#f1d54a")
    draw.text((x, y), text, fill="#222222", font=ImageFont.load_default(32), anchor="mm")


def _draw_heating_unit(image: Image.Image) -> None:
    for y, shades in ((210, _RED), (500, _BLUE)):
        _draw_cylinder(image, (-20, y, 380, y + 60), shades)
        _draw_cylinder(image, (580, y, 980, y + 60), _COPPER)
        for x in (310, 615):
            _draw_cylinder(image, (x, y - 18, x + 36, y + 78), _BRASS)
    for x, needle_angle in ((170, 300), (790, 235)):
        _draw_cylinder(image, (x - 10, 150, x + 10, 215), _BRASS, vertical=True)
        _draw_dial(image, x, 110, radius=66, needle_angle=needle_angle)
    for x in range(370, 590, 11):
        _draw_cylinder(image, (x, 130, x + 11, 640), _STEEL, vertical=True)
    for x in (350, 585):
        _draw_cylinder(image, (x, 105, x + 28, 665), _BLUE, vertical=True)
    _draw_label(image, 480, 330, "HU-1")


def _draw_pump(image: Image.Image) -> None:
    _draw_main_pipe(image, _STEEL)
    _draw_cylinder(image, (320, 290, 640, 550), _RED)
    _draw_cylinder(image, (370, 110, 590, 310), _RED, vertical=True)
    draw = ImageDraw.Draw(image)
    for x in range(390, 580, 20):
        draw.line((x, 125, x, 280), fill=_RED[0], width=5)
    draw.circle((480, 420), 105, fill="#1d2023", outline="#52585d", width=8)
    draw.rounded_rectangle((420, 375, 540, 425), 6, fill="#9fd8c0")
    draw.text((480, 400), "4.2 m", fill="#12332a", font=ImageFont.load_default(34), anchor="mm")
    draw.circle((480, 465), 12, fill="#43d17a")
    _draw_label(image, 100, 420, "P-1")


def _draw_valve(image: Image.Image) -> None:
    _draw_main_pipe(image, _COPPER)
    _draw_cylinder(image, (466, 140, 494, 300), _STEEL, vertical=True)
    _draw_cylinder(image, (420, 250, 540, 360), _BRASS, vertical=True)
    _draw_cylinder(image, (350, 335, 610, 505), _BRASS)
    for x in (320, 595):
        _draw_cylinder(image, (x, 350, x + 45, 490), _BRASS)
    draw = ImageDraw.Draw(image)
    draw.line((340, 150, 620, 150), fill="#8f1f19", width=14)
    draw.line((440, 108, 520, 192), fill="#8f1f19", width=14)
    draw.ellipse((325, 95, 635, 205), outline="#c9342b", width=22)
    _draw_label(image, 850, 420, "V-1")


def _draw_water_meter(image: Image.Image) -> None:
    _draw_main_pipe(image, _COPPER)
    draw = ImageDraw.Draw(image)
    draw.circle((480, 400), 215, fill="#b5923c")
    draw.circle((480, 400), 200, fill="#f4f2ea", outline="#1f5fae", width=26)
    draw.text((480, 290), "Q3 6.3", fill="#444444", font=ImageFont.load_default(30), anchor="mm")
    _draw_dial(image, 480, 485, radius=58, needle_angle=320)


_DRAW_BY_KIND = {
    EquipmentKind.HEATING_UNIT: _draw_heating_unit,
    EquipmentKind.PUMP: _draw_pump,
    EquipmentKind.VALVE: _draw_valve,
    EquipmentKind.WATER_METER: _draw_water_meter,
}


def _draw_wall() -> Image.Image:
    noise = Image.effect_noise((240, 180), 14).resize(_SIZE)
    wall = ImageOps.colorize(noise, "#8f8d84", "#e6e3d8")
    draw = ImageDraw.Draw(wall)
    for row, y in enumerate(range(0, _SIZE[1], 130)):
        draw.line((0, y, _SIZE[0], y), fill="#a09e95", width=5)
        for x in range(row % 2 * 150, _SIZE[0], 300):
            draw.line((x, y, x, y + 130), fill="#a09e95", width=5)
    for x in (40, 890):
        _draw_cylinder(wall, (x, -20, x + 34, 740), _STEEL, vertical=True)
    return wall


@cache
def _draw_scene(kind: EquipmentKind) -> Image.Image:
    equipment = Image.new("RGBA", _SIZE)
    _DRAW_BY_KIND[kind](equipment)
    shadow = equipment.getchannel("A").point(lambda alpha: alpha // 2)
    scene = _draw_wall()
    scene.paste("black", (14, 26), shadow.filter(ImageFilter.BoxBlur(16)))
    scene.paste(equipment, mask=equipment)
    vignette = ImageOps.colorize(Image.radial_gradient("L").resize(_SIZE), "white", "#8a857a")
    return ImageChops.multiply(scene, vignette).filter(ImageFilter.GaussianBlur(0.9))


def _draw_counter(image: Image.Image, reading: Decimal) -> None:
    draw = ImageDraw.Draw(image)
    font = ImageFont.load_default(48)
    digits = f"{reading:07.1f}".replace(".", "")
    for index, digit in enumerate(digits):
        x = 343 + 46 * index
        is_decimal = index == len(digits) - 1
        draw.rectangle((x, 330, x + 42, 395), fill="#a3241c" if is_decimal else "#1c1c1c")
        draw.text((x + 21, 363), digit, fill="#eeeeee", font=font, anchor="mm")


def draw_photo(kind: EquipmentKind, *, reading: Decimal | None = None) -> bytes:
    """Return a JPEG. A water meter shows `reading` on its counter."""
    image = _draw_scene(kind).copy()
    if kind == EquipmentKind.WATER_METER and reading is not None:
        _draw_counter(image, reading)
    output = BytesIO()
    image.save(output, "JPEG", quality=75)
    return output.getvalue()
