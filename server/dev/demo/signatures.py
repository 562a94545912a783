from functools import cache
from io import BytesIO
from math import cos, pi, sin, tau
from random import Random

from PIL import Image, ImageDraw

_SIZE = (480, 160)
_SUPERSAMPLING = 2
_LOOP_COUNT = 7
_POINTS_PER_LOOP = 24


@cache
def draw_signature(signer_name: str) -> bytes:
    """Return a PNG of slanted loops and a final stroke, always the same for `signer_name`."""
    random = Random(signer_name)
    points = []
    for loop_index in range(_LOOP_COUNT):
        height = random.uniform(85, 110) if loop_index in (0, 4) else random.uniform(22, 50)
        for step in range(_POINTS_PER_LOOP):
            progress = step / _POINTS_PER_LOOP
            rise = height * (1 - cos(tau * progress)) / 2
            x = 30 + 40 * (loop_index + progress) + 0.2 * height * sin(tau * progress)
            points.append((x + 0.35 * rise, 130 - rise - 2 * (loop_index + progress)))
    end_x, end_y = points[-1]
    points += [(end_x + 7 * step, end_y - 22 * sin(pi * step / 32)) for step in range(1, 21)]

    image = Image.new("LA", (_SIZE[0] * _SUPERSAMPLING, _SIZE[1] * _SUPERSAMPLING))
    scaled_points = [(x * _SUPERSAMPLING, y * _SUPERSAMPLING) for x, y in points]
    ImageDraw.Draw(image).line(scaled_points, fill=(25, 255), width=6, joint="curve")
    output = BytesIO()
    image.reduce(_SUPERSAMPLING).save(output, "PNG")
    return output.getvalue()
