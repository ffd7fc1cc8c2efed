"""Demo posts and RSVPs."""

from datetime import timedelta

from aangan.core.dates import get_current_time
from aangan.core.records import get_record
from aangan.news.models import Post, Rsvp
from aangan.news.schemas import PostCreate
from aangan.news.service import create_post
from dev.demo.buildings import draw_building
from dev.demo.context import DemoContext, get_future_time
from dev.demo.logins import Login

# Category, title, body, days until the event (None for a notice) and venue; oldest first.
POSTS = [
    (
        "youth",
        "Youth cricket cup",
        "Eight teams played at the college ground. Kota won the final by six runs.",
        -9,
        "College ground, Ajmer",
    ),
    (
        "marriage",
        "सामूहिक विवाह सम्मेलन का पंजीकरण शुरू",
        "इस वर्ष 21 जोड़ों का विवाह होगा। पंजीकरण के लिए कार्यालय में 90000 00000 पर संपर्क करें।",
        45,
        "समाज भवन, जयपुर",
    ),
    (
        "religious",
        "सुंदरकांड पाठ और प्रसादी",
        "सभी परिवार सादर आमंत्रित हैं। पाठ के बाद प्रसादी रहेगी। बुज़ुर्गों के लिए कुर्सियों की व्यवस्था है।",
        32,
        "लक्ष्मीनारायण मंदिर, अजमेर",
    ),
    (
        "meeting",
        "Annual general meeting",
        "The accounts will be presented and two committee seats filled.\n\nAgenda: "
        "https://sabha.example/agenda",
        14,
        "Samaj Bhawan, Jaipur",
    ),
    (
        "notice",
        "छात्रवृत्ति के फ़ॉर्म मिलने लगे हैं",
        "कक्षा 9 से स्नातक तक के विद्यार्थी इस महीने के अंत तक आवेदन कर सकते हैं। पिछली अंकतालिका साथ लाएँ।",
        None,
        None,
    ),
    (
        "education",
        "Career guidance for Class 12",
        "Doctors, engineers and chartered accountants from our community will answer questions."
        " Parents are welcome.",
        6,
        "Girls' Hostel, Kota",
    ),
    (
        "cultural",
        "Family kite festival",
        "Kite flying on the terrace from ten, followed by lunch for all families. Children's "
        "competitions begin at noon.\n\nTo volunteer, call 90000 00003.",
        4,
        "Samaj Bhawan, Jaipur",
    ),
]


def create_posts(context: DemoContext) -> None:
    author_id = context.login_members[Login.ADMINISTRATOR].id
    for index, (category, title, body, day_offset, venue) in enumerate(POSTS):
        post = PostCreate(category=category, title=title, body=body, venue=venue)
        if day_offset:
            post.event_start, post.event_end = (
                get_future_time(day_offset, 10),
                get_future_time(day_offset, 16),
            )
        if building_type := {"cultural": "hall", "religious": "temple"}.get(category):
            post.photo_url = context.upload_photo(author_id, draw_building(building_type, 0))
        post_id = create_post(context.session, author_id, post)
        age = timedelta(hours=2 + 30 * (len(POSTS) - 1 - index))
        get_record(context.session, Post, post_id).created_at = get_current_time() - age
        for member in context.random.sample(context.members, 60 if day_offset else 0):
            context.session.add(
                Rsvp(
                    post_id=post_id,
                    member_id=member.id,
                    attendee_count=context.random.randint(0, 5),
                )
            )
