"""Drawn portraits that stand for members' photos."""

from random import Random

from PIL import Image, ImageDraw

from aangan.members.models import Gender

BACKGROUND_COLORS = ["#FFD9A3", "#DCE8D5", "#F6D3CA", "#D9E4EE"]
SKIN_COLORS = ["#E2AE82", "#CF9466", "#B97C50"]
CLOTHING_COLORS = ["#C8662B", "#8E2F3C", "#2F6B5A", "#34507C", "#E39A1F"]


def draw_portrait(random: Random, gender: Gender, age: int) -> Image.Image:
    image = Image.new("RGB", (800, 800), random.choice(BACKGROUND_COLORS))
    canvas = ImageDraw.Draw(image)
    skin_color = random.choice(SKIN_COLORS)
    hair_color = "#B9B2AB" if age >= 62 else "#2B1A14"
    if gender is Gender.FEMALE:
        canvas.rounded_rectangle((225, 135, 575, 640), 175, hair_color)
    canvas.ellipse((110, 560, 690, 1100), random.choice(CLOTHING_COLORS))
    canvas.rounded_rectangle((340, 460, 460, 640), 60, skin_color)
    canvas.ellipse((260, 170, 540, 520), skin_color)
    canvas.chord((248, 140, 552, 440), 185, 345, hair_color)
    for eye_x in (345, 455):
        canvas.circle((eye_x, 350), 12, "#2B1A14")
    canvas.arc((355, 395, 445, 460), 20, 160, "#7A3422", 9)
    if gender is Gender.FEMALE:
        canvas.circle((400, 308), 9, "#B3261E")
        for earring_x in (262, 538):
            canvas.circle((earring_x, 415), 15, "#FFC24D")
    return image
