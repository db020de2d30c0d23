- topic: nearest_site
  question: Where is the nearest drop-off?
  answer: '{site}'
  keywords: >-
    nearest, closest, nearby, near, close to, close by, location, where can I drop off,
    where can I bring, where can I take, where can I donate, where can I recycle, where do I drop,
    where do I bring, where do I take, where do I go, where should I, where to, directions, how far,
    drop off site, drop off point, drop off spot, drop box, anywhere in, anywhere around, somewhere,
    around {place}, site in, place to, map
  phrasings: |
    {place}
    I live in {place}.
    Anything in the {place} area?
    Where can I drop off my {item}?
    Where can I get rid of old electronics around here?
    Is there a drop-off in {place}?
    Do you have a site in {place}?
    Which place is closest to {place}?
    Find a donation center near me.
    I'm in {place}, where do I go?
    Where is {place}?
    What is the address of {place}?
    How do I get to {place}?
    Where are your collection bins?
    How many sites do you have?
    Do you have any spots up north or in my county?
    Which towns have a drop-off?
    My zip code is {place}.
    How do I donate?
    How does drop-off work?
    Where are you?
    What is your address?

- topic: nearest_site
  question: Can I donate from outside Maine, or by mail?
  answer: >-
    Our drop-off sites and pickups are all in Maine. Check with us before you send anything.
    {contact}
  keywords: >-
    outside Maine, outside of Maine, out of state, other states, ship, by mail, mail in, mail you,
    mail {item}
  phrasings: |
    Do you have sites in New Hampshire, Vermont or Massachusetts?
    Can I drop off in Boston?
    Can I send my {item} to you?

- topic: site_hours
  question: When are you open?
  answer: '{site}'
  keywords: >-
    open, close, what time, how late, how early, your hours, opening hours, donation hours,
    drop off hours, business hours, hours of operation, {day} hours, {place} hours, hours on {day},
    hours for {place}, hours at {place}, hours in {place}, after hours, overnight, when can I drop off,
    when can I bring, when can I come, too late, after work, shut
  phrasings: |
    Hours?
    What are the hours?
    What are your hours on {day}?
    Are you open {day}?
    Is {place} open right now?
    Is anything still open?
    When does the {place} site close?
    What time do you open in the morning?
    Can I come by {day}?
    Can I stop by {day} afternoon at 4 pm?
    Can I drop off on {day}?
    Can I drop things off in the evening or at night?
    Which days do you take donations?
    Until when can I swing by?
    Is there a 24 hour drop-off?
    What about {day}?

- topic: site_hours
  question: Are you open on holidays?
  answer: Each site sets its own closed days. {closures}
  keywords: >-
    holiday, Christmas, Thanksgiving, New Year, Easter, Memorial Day, Labor Day, Independence Day,
    Veterans Day, Presidents Day, Patriots Day, MLK, Juneteenth, closure
  phrasings: |
    Are you closed for the holiday?
    Is {place} open on Christmas Eve?
    What are your holiday hours?

- topic: site_hours
  question: Why do store hours and donation hours differ?
  answer: >-
    Some sites are stores that take donations for only part of their day. Go by the donation hours;
    each site's page lists both.
  keywords: store hours, store is open, shop hours
  phrasings: |
    Are donation hours the same as the store's hours?
    Can I donate whenever the shop is open?
    Why are there two different sets of hours?

- topic: site_hours
  question: Do I need an appointment to drop off?
  answer: You can come any time during a site's donation hours. {site}
  keywords: appointment, call ahead, walk in, just show up
  phrasings: |
    Do I have to book a time to drop off?

- topic: cost
  question: Is there a fee?
  answer: Drop-off is free for everything on our list, working or not.
  keywords: >-
    fee, cost, you charge, any charge, there charge, charge for, be charged, get charged,
    free of charge, is free, {item} free, drop off free, recycling free, really free, free to, pay,
    price, pricing, payment, how much is, how much to, how much for, how much do you, surcharge, owe,
    expensive, rates, bring cash, bring money
  phrasings: |
    Free?
    Is it free?
    Do you take {item} for free?
    How much does it cost to recycle a {item}?
    Do I have to pay anything to drop off a {item}?
    What do you charge per item or per pound?
    Are there any hidden or extra disposal fees?
    Will this cost me money?
    The dump wants 20 dollars for a {item}. Are you cheaper?
    Is the service completely free, or is there a catch?

- topic: cost
  question: Does a pickup cost anything?
  answer: Pickups are free for large donations, and so is drop-off at any site.
  keywords: >-
    pick up free, pick up cost, pick up fee, charge for pick up, fee for pick up, pay for pick up,
    charge to pick up, cost to pick up, cost for pick up, charge to come, how much is pick up
  phrasings: |
    How much do you charge to come and get it?
    Is there a fee for the truck?

- topic: events
  question: When is the next collection event?
  answer: '{events}'
  keywords: >-
    event, collection day, collection drive, recycling day, recycling drive, ewaste day,
    ewaste drive, ewaste collection, electronics drive, electronics collection, donation drive,
    community collection, community drive, next drive, next collection, upcoming, upcoming drive,
    coming up, drive coming up, roundup, round up, pop up, popup, take back day, cleanup day,
    calendar, happening {day}, going on, coming to {place}, coming to town, mobile collection
  phrasings: |
    Are there any events near {place}?
    Is anything happening this month?
    Anything planned for {day}?
    When will you be in {place} next?
    Are you holding a collection in my town soon?
    What time does the event start on {day}?
    Where is the next event?
    What are the dates of the spring, summer and fall collections?
    Any collections scheduled?

- topic: events
  question: Can I get a reminder about an event?
  answer: >-
    Yes. Open Events and turn on Remind for the one you want. Your phone notifies you 24 hours before
    it starts.
  keywords: remind, reminder, notify, alert
  phrasings: |
    How do I hear about upcoming events?
    Can you let me know before the next collection day?

- topic: events
  question: Can we host a collection event?
  answer: Our staff plan each event, so tell them where and when you have in mind. {contact}
  keywords: host, organize event, organize drive, organize collection, run drive, hold drive, host drive
  phrasings: |
    Can our town or school set up an e-waste drive with you?
    Would you run a collection event at our company?
