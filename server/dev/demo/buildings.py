"""Drawn buildings that stand for photos of facilities and events."""

import math
from typing import NamedTuple

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 2400, 1400
CENTER_X = WIDTH // 2
GROUND_Y = 1180


class Palette(NamedTuple):
    sky: str
    wall: str
    trim: str
    opening: str
    ground: str


PALETTES = [
    Palette("#FFD9A3", "#C8662B", "#FFF1DC", "#5A2B14", "#E9B877"),
    Palette("#DCE8D5", "#C9A877", "#FFF8EA", "#55392A", "#B5C9A5"),
    Palette("#F6D3CA", "#DE8A48", "#FFF4E6", "#6B2C1C", "#E5B3A3"),
    Palette("#D3E3EE", "#F7EEDF", "#D8A24E", "#7A4A2B", "#B9CDB0"),
]


def draw_arch(
    canvas: ImageDraw.ImageDraw, x: float, base_y: float, radius: float, height: float, color: str
) -> None:
    spring_y = base_y - height + radius * 1.35
    canvas.rectangle((x - radius, spring_y, x + radius, base_y), color)
    canvas.circle((x, spring_y), radius, color)
    shoulder_y = spring_y - radius * 0.74
    canvas.polygon(
        [(x - radius * 0.67, shoulder_y), (x, base_y - height), (x + radius * 0.67, shoulder_y)],
        color,
    )


def draw_storey(
    canvas: ImageDraw.ImageDraw,
    palette: Palette,
    base_y: int,
    height: int,
    arch_count: int,
    bay_width: int,
) -> None:
    left_x = CENTER_X - arch_count * bay_width // 2
    right_x = WIDTH - left_x
    canvas.rectangle((left_x - 40, base_y - height, right_x + 40, base_y), palette.wall)
    canvas.rounded_rectangle(
        (left_x - 85, base_y - height - 16, right_x + 85, base_y - height + 18), 14, palette.trim
    )
    for index in range(arch_count):
        x = left_x + (index + 0.5) * bay_width
        draw_arch(canvas, x, base_y - 16, bay_width * 0.35, height * 0.8, palette.trim)
        draw_arch(canvas, x, base_y - 16, bay_width * 0.35 - 12, height * 0.8 - 18, palette.opening)


def draw_dome(
    canvas: ImageDraw.ImageDraw, palette: Palette, x: int, base_y: int, radius: int, height: int
) -> None:
    top_y = base_y - height
    canvas.line((x, top_y + 20, x, top_y - 110), palette.opening, 9)
    canvas.polygon([(x + 4, top_y - 110), (x + 100, top_y - 78), (x + 4, top_y - 46)], "#F07F13")
    draw_arch(canvas, x, base_y, radius, height, palette.wall)
    draw_arch(canvas, x, base_y, radius * 0.3, height * 0.45, palette.trim)


def draw_surroundings(canvas: ImageDraw.ImageDraw, palette: Palette) -> None:
    canvas.circle((2020, 330), 150, "#FFF6E5")
    canvas.rectangle((0, GROUND_Y, WIDTH, HEIGHT), palette.ground)
    canvas.polygon([(1080, GROUND_Y), (1320, GROUND_Y), (1500, HEIGHT), (900, HEIGHT)], "#FFF6E5")
    for x in (190, WIDTH - 190):
        canvas.rectangle((x - 16, 900, x + 16, GROUND_Y + 20), palette.opening)
        for offset_x, y, radius, color in (
            (-70, 900, 105, "#4F7D4B"),
            (70, 890, 110, "#4F7D4B"),
            (0, 790, 130, "#62935A"),
        ):
            canvas.circle((x + offset_x, y), radius, color)


def draw_garland(canvas: ImageDraw.ImageDraw, y: int, half_width: int) -> None:
    for index, x in enumerate(range(CENTER_X - half_width, CENTER_X + half_width + 1, 20)):
        canvas.circle(
            (x, y + 44 * abs(math.sin(index * math.pi / 10))), 13, ("#FFC233", "#F07F13")[index % 2]
        )


def draw_building(building_type: str, palette_index: int) -> Image.Image:
    palette = PALETTES[palette_index % len(PALETTES)]
    image = Image.new("RGB", (WIDTH, HEIGHT), palette.sky)
    canvas = ImageDraw.Draw(image)
    draw_surroundings(canvas, palette)
    if building_type == "temple":
        for offset_x, radius, height in ((-330, 120, 290), (330, 120, 290), (0, 200, 520)):
            draw_dome(canvas, palette, CENTER_X + offset_x, 820, radius, height)
        draw_storey(canvas, palette, GROUND_Y, 360, 5, 200)
        draw_garland(canvas, 840, 500)
    elif building_type == "hall":
        for offset_x in (-600, 600):
            draw_dome(canvas, palette, CENTER_X + offset_x, 800, 110, 230)
        draw_dome(canvas, palette, CENTER_X, 550, 150, 240)
        draw_storey(canvas, palette, 800, 250, 5, 140)
        draw_storey(canvas, palette, GROUND_Y, 380, 7, 200)
        draw_garland(canvas, 820, 700)
    else:
        for base_y in (640, 890):
            draw_storey(canvas, palette, base_y, 250, 9, 150)
        draw_storey(canvas, palette, GROUND_Y, 290, 7, 200)
    return image
