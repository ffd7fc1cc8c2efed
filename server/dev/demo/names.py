"""Model-labelled names. Each entry lists its Latin spellings, then the Devanagari one."""


def parse_spellings(text: str) -> list[list[str]]:
    return [entry.strip().split("/") for entry in text.split(",")]


MALE_NAMES = parse_spellings("""
    Anil/अनिल, Ashok/अशोक, Deepak/Dipak/दीपक, Dinesh/दिनेश, Gopal/गोपाल, Hari Ram/Hariram/हरि राम,
    Kailash/कैलाश, Mahesh/महेश, Manoj/मनोज, Mohan Lal/Mohanlal/मोहन लाल, Naveen/Navin/नवीन,
    Nikhil/निखिल, Om Prakash/Omprakash/ओम प्रकाश, Pankaj/पंकज, Pradeep/Pradip/प्रदीप,
    Rajiv/Rajeev/राजीव,
    Ram Kumar/Ramkumar/राम कुमार, Ramesh Chandra/रमेश चन्द्र, Rohit/रोहित, Sanjay/संजय, Satish/सतीश,
    Shyam Sundar/श्याम सुंदर, Sunil/सुनील, Suresh/सुरेश, Vijay/विजय, Vikas/विकास, Vinod/Binod/विनोद,
    Yash/यश, Gaurav/Gourav/गौरव, Jagdish/जगदीश, Mukesh/मुकेश, Narendra/नरेंद्र, Bharat/भरत, Tarun/तरुण
""")
FEMALE_NAMES = parse_spellings("""
    Anita/अनीता, Anjali/अंजलि, Asha/आशा, Deepa/दीपा, Geeta/Gita/गीता, Jyoti/ज्योति, Kamla/कमला,
    Kavita/कविता, Lakshmi/Laxmi/लक्ष्मी, Madhu/मधु, Manju/मंजू, Meena/Mina/मीना, Neha/नेहा,
    Nirmala/निर्मला, Pooja/Puja/पूजा, Priya/प्रिया, Pushpa/पुष्पा, Radha/राधा, Rekha/रेखा, Ritu/ऋतु,
    Sarla/सरला, Seema/सीमा, Shanti/शांति, Shreya/श्रेया, Sunita/सुनीता, Usha/उषा, Vandana/वंदना,
    Reema/रीमा, Bhavna/भावना, Chitra/चित्रा, Indu/इंदु, Kiran/किरण
""")
SURNAMES = parse_spellings("""
    Agarwal/Agrawal/Aggarwal/अग्रवाल, Agarwal/Agrawal/Aggarwal/अग्रवाल, Gupta/गुप्ता, Bansal/बंसल,
    Goyal/Goel/गोयल, Mittal/मित्तल, Singhal/सिंघल, Jindal/जिंदल, Garg/गर्ग, Kansal/कंसल,
    Chaudhary/Choudhari/चौधरी, Poddar/पोद्दार, Kedia/केडिया, Saraf/सराफ, Jalan/जालान
""")
GOTRAS = parse_spellings("""
    Garg/गर्ग, Goyal/Goel/गोयल, Bansal/बंसल, Kansal/कंसल, Mittal/मित्तल, Singhal/सिंघल, Jindal/जिंदल,
    Bindal/बिंदल, Mangal/मंगल, Tayal/तायल, Airan/ऐरण, Kashyap/कश्यप
""")
# English name, Hindi name, state code and relative frequency.
CITIES = [
    ("Jaipur", "जयपुर", "IN-RJ", 40),
    ("Kota", "कोटा", "IN-RJ", 9),
    ("Ajmer", "अजमेर", "IN-RJ", 6),
    ("Alwar", "अलवर", "IN-RJ", 5),
    ("Udaipur", "उदयपुर", "IN-RJ", 5),
    ("Bikaner", "बीकानेर", "IN-RJ", 4),
    ("Delhi", "दिल्ली", "IN-DL", 9),
    ("Mumbai", "मुंबई", "IN-MH", 6),
    ("Bombay", "बम्बई", "IN-MH", 1),
    ("Pune", "पुणे", "IN-MH", 3),
    ("Indore", "इंदौर", "IN-MP", 5),
    ("Surat", "सूरत", "IN-GJ", 3),
    ("Kolkata", "कोलकाता", "IN-WB", 3),
    ("Bengaluru", "बेंगलुरु", "IN-KA", 2),
    ("Dhani Mohabbatpur", "ढाणी मोहब्बतपुर", "IN-HR", 1),
]
