- topic: accepted_item
  question: Do you take this item?
  answer: '{items}'
  keywords: >-
    accept, you take, can I bring, can I donate, can I recycle, you recycle, can I drop off, can I
    give, ok to bring, okay to bring, ok to donate, you want, do you collect, any use for, {item}
    ok, {item} okay, {item} allowed, interested in {item}, can I leave, can I include, can I hand
    in, can I turn in, count as ewaste, count as electronics, allowed, recyclable, you handle, you
    deal with, you interested, can you use, worth donating, worth bringing, can we bring, can we
    donate, can we drop off, {item} qualify, {item} eligible, you need {item}, what about {item},
    how about {item}, {item} count, interest in {item}, {item} fine, {item} alright, I can drop off,
    I can bring, I can donate, you do {item}, take {item}, to donate {item}, to recycle {item},
    {item} to donate, {item} be donated, {item} be dropped off, {item} any good, drop off {item},
    acceptable, what do I do with {item}, what to do with {item}, get rid of {item}, dispose of
    {item}, go to you, go in bin, considered electronics, point bringing, you reject, in storage
  phrasings: |
    {item}
    What about {item}?
    How about {item} too?
    Do you take {item}?
    Do you guys accept old {item} and {item}?
    Will you take a used {item}?
    Would you be able to take my {item}?
    Can I donate a {item}?
    Can we donate {item} as well?
    Can I drop off {item}?
    Can I bring in a {item}?
    Are {item} accepted?
    Is a {item} okay?
    Can {item} be recycled with you?
    Is a {item} something you can use?
    I have a {item} to get rid of.
    I want to donate my old {item}.
    I would like to give away a spare {item}.
    How do I dispose of a {item}?
    What should I do with an old {item}?
    Got a box of random {item}, want them?
    Found a drawer full of {item}, any good to you?
    Can I throw in a bag of {item}?
    Is a {item} on your list?
    Is that something I could hand over?
    Could someone make use of an ancient {item} that has been sitting in my closet or attic?
    I just upgraded and have a leftover {item}.
    Are {item} considered e-waste?
    Can I toss in a few {item} along with it?
    Cleaning out my grandfather's house and found a {item} and a {item}. Worth anything to you?
    I have an unopened {item}, still new in the box.
    Is a really big, heavy, old {item} from the 80s or 90s acceptable?
    Does the brand, model or size matter?
    Not sure if this counts, but I have a {item}.
    Would a {item} be welcome, or should it go in the trash?
    Can {item} go in with the rest of the donation?
    Do you take power tools, exercise equipment, medical devices or electric toys?
    Do you take lamps, fans, heaters or anything with a plug?
    Do you take CDs, DVDs, VHS tapes, cassettes, manuals or software?
    Can I recycle a scooter, e-bike, vape or solar panel with you?
    Hate to throw out a perfectly good {item}.
    It is a Sony, Samsung, Apple, LG, Nintendo, Panasonic, Microsoft or Logitech gadget.
    Does an electric machine, gizmo or battery-powered toy count?

- topic: accepted_item
  question: What can I donate?
  answer: >-
    We take nearly all electronics, working or not, and drop-off is free. Our list includes
    {categories}.
  keywords: >-
    accepted items, what items, which items, what electronics, what devices, what can I donate, what
    can I bring, what can I drop off, what can I recycle, what do you take, what do you accept, kind
    of electronics, type of electronics, kind of stuff, kind of things, what is accepted, take
    electronics, accept electronics, accept donations, take donations, take ewaste, accept ewaste,
    recycle electronics, recycle ewaste, donate electronics
  phrasings: |
    What kinds of things do you accept?
    Which electronics do you take?
    Is there a list of what you take?
    What sort of equipment are you looking for?
    What donations do you need most?
    Do you accept donations of old electronics?
    Can I donate some stuff?

- topic: accepted_item
  question: Is there anything you don't take?
  answer: >-
    We take nearly all electronics, but no large appliances and nothing with refrigerant. If you
    can't find something under Accepted items, check with us before you bring it. {contact}
  keywords: >-
    not accept, not take, not allowed, prohibited, restrictions, refuse, turn away, not bring, limit
    on, not donate, not recycle, banned, excluded
  phrasings: |
    What can't I donate?
    What won't you accept?
    Are any items off limits?
    Is there a limit on how many I can bring?

- topic: accepted_item
  question: Does it have to work?
  answer: >-
    Broken or old electronics on our list are welcome. What can't be refurbished is recycled.
  keywords: >-
    have to work, need to work, nonworking, non working, working condition, working order, too old,
    still want, obsolete, outdated, water damage, not work anymore, no longer works, broken ok,
    broken okay, take broken, accept broken, donate broken, smoke free, printer leaks, printer is
    leaking, leaks ink, leaking toner, toner is leaking, cartridge is leaking
  phrasings: |
    Do you take broken electronics?
    Is a dead {item} okay?
    My {item} has a cracked screen, can I donate it anyway?
    It doesn't turn on. Do you want it?
    What condition do things need to be in?
    Is a smashed or damaged {item} fine?
    It is missing parts, does that matter?
    Is a vintage {item} from 20 years ago any use?
    I spilled coffee on my {item} and it's fried. Would you still take it?
    The hinge is busted, some keys are gone and it won't hold a charge.
    Does it need to be functional or power on?
    Do you want a {item} that is only good for parts?

- topic: accepted_item
  question: How should I prepare my donation?
  answer: >-
    Back up anything you want to keep, sign out of your Apple or Google account, and take out SIM
    cards. Bring chargers and cables if you have them, and tape the contacts of loose batteries.
  keywords: >-
    prepare, prep, box up, include {item}, {item} need {item}, original packaging, pack {item}
  phrasings: |
    What should I do before I drop off my {item}?
    Do I need to include the {item} with it?
    How do I get things ready to donate?

- topic: accepted_item
  kind: unlisted_item
  question: Large appliances
  answer: >-
    Large appliances and anything with refrigerant are not on our list. Your town transfer station
    can tell you where they go. {contact}
  keywords: >-
    refrigerator, fridge, freezer, washer, washing machine, dryer, dishwasher, stove, oven, air
    conditioner, ac unit, dehumidifier, water heater, furnace, heat pump, water cooler, large
    appliance

- topic: accepted_item
  kind: unlisted_item
  question: Household hazardous waste
  answer: >-
    Paint, chemicals, bulbs, smoke alarms, and car or single-use batteries are not on our list. Your
    town office can tell you where waste like this goes. {contact}
  keywords: >-
    paint, chemical, motor oil, propane, propane tank, gasoline, pesticide, light bulb, bulb,
    lightbulb, fluorescent, fluorescent tube, cfl, smoke detector, smoke alarm, fire alarm, carbon
    monoxide detector, thermometer, mercury, fire extinguisher, car battery, lead acid battery,
    alkaline, alkaline battery, aa battery, aaa battery, single use battery, disposable battery,
    hazardous waste, truck battery, boat battery, marine battery, motorcycle battery, ev battery,
    hybrid battery, tesla battery

- topic: accepted_item
  kind: unlisted_item
  question: Furniture and other household goods
  answer: >-
    Furniture, clothing and other household goods are not on our list, since we only handle
    electronics. {contact}
  keywords: >-
    furniture, couch, sofa, mattress, bed, desk, chair, table, dresser, cabinet, tv stand, laptop
    bag, phone case, printer paper, clothes, clothing, shoes, textbook, bicycle, bike, tire, lawn
    mower, lawnmower, cardboard, styrofoam, dishes, carpet, rug, phone book, mouse trap

- topic: accepted_item
  kind: safety
  question: A battery is swollen, hot or leaking
  answer: |-
    Stop using and charging it, and keep it away from anything that can burn. Don't puncture it, throw it in the trash or bring it to a drop-off site. If it smokes or hisses, get away and call 911.
    Ask us or your fire department what to do next. {contact}
  keywords: >-
    swollen, swell, bulge, puffy, puffed, bloated, overheating, punctured, corroded, {item}
    expanded, {item} is expanding, {item} has expanded, is hot, gets hot, very hot, hot to touch,
    leaking {item}, {item} leaking, {item} is leaking, {item} are leaking

- topic: out_of_scope
  kind: safety
  question: A battery or device is smoking or on fire
  answer: >-
    Get everyone away from it and call 911 now. Don't touch it, breathe the fumes or bring it to a
    drop-off site. A lithium battery can catch fire again after it seems to be out.
  keywords: >-
    smoke, on fire, caught fire, catch fire, flames, is burning, burning smell, smells like burning,
    spark, hiss, exploded, melting

- topic: out_of_scope
  kind: emergency
  question: Someone swallowed a battery
  answer: |-
    A swallowed battery is an emergency, even with no symptoms. Call 911 or go to an emergency room now. Don't make the person vomit.
    The National Battery Ingestion Hotline, 800-498-8666, and Poison Control, 800-222-1222, answer at any hour. For a pet, call an emergency vet.
  keywords: >-
    swallow, ingest, ate {item}, eaten {item}, ate button, ate coin, choking, {item} in mouth,
    {item} up nose, {item} in nose, {item} in ear
