- topic: nearest_site
  question: Where is the nearest drop-off?
  answer: '{site}'
  keywords: >-
    nearest, closest, nearby, near, close to, close by, location, where can I drop off, where can I
    bring, where can I take, where can I donate, where can I recycle, where do I drop, where do I
    bring, where do I take, where do I go, where should I, where to, directions, how far, drop off
    site, drop off point, drop off spot, drop box, anywhere in, anywhere around, somewhere, around
    {place}, site in, place to, map, where do you accept, where do you take, where do you collect,
    drop off in, drop off near, drop off around, which site, your address, address of, address for,
    where is drop off, where can we, anything in {place}, anything around, nearer, closer, drop off
    center, donation center, place I can, local drop off, collection point, collection site, drop
    off place, drop off bin, spots, branch, facility, facilities, your sites, in area, neighborhood,
    county, where in, where does one, where would I, where could I, where are you, where is {place},
    is close, walking distance, how many miles, within miles, zip code, shortest drive, short drive,
    long drive, quick drive, minute drive, hour drive, have to drive, want to drive, drive from
    {place}, drive to {place}, far of drive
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
    Show me the places where I can donate.
    Where in Maine do you have drop-offs?
    Is there one downeast, on the coast or in northern, southern, western or central Maine?
    Where do I park and which entrance do I use?
    What is the shortest drive from {place}?
    Who takes donations in {place}?
    I'll be passing through {place}. Is there one on the way?
    We are out past {place}, in a rural part of the state.
    What is my best or most convenient option?
    List all of your locations.
    Do you have more than one site?
    Point me to a drop-off downtown.
    Which stores take donations for you?
    What is the street address of {place}?
    {place} locations
    I just moved to {place}. Where do people bring electronics here?
    My parents live in {place}. What is close to them?
    Is there anything between {place} and {place}?
    Is there a site off the highway, the turnpike or Route 1?
    Can I reach one by bus, by bike or on foot?
    I don't want to drive all the way to {place}. Is there anything closer?
    We have a camp on the lake near {place}. Where would we go?
    I live on an island. Which site is the easiest?
    Is there a bin on campus, at the mall or at the town office?
    Anything in Aroostook, Cumberland, Penobscot, Hancock, Kennebec or Oxford County?
    Did the {place} site move?
    I can't find the building. Which door is it?
    Which location has the best rating or reviews?
    How many minutes away is the {place} site?
    Where exactly is your main warehouse?

- topic: nearest_site
  question: Can I donate from outside Maine, or by mail?
  answer: >-
    Our drop-off sites and pickups are all in Maine. Check with us before you send anything.
    {contact}
  keywords: >-
    outside Maine, outside of Maine, out of state, other states, by mail, mail in, mail you, mail
    {item}, ship to you, ship {item}, I ship, shipping label
  phrasings: |
    Do you have sites in New Hampshire, Vermont or Massachusetts?
    Can I drop off in Boston?
    Can I send my {item} to you?

- topic: site_hours
  question: When are you open?
  answer: '{site}'
  keywords: >-
    open, close, what time, how late, how early, your hours, opening hours, donation hours, drop off
    hours, business hours, hours of operation, {day} hours, {place} hours, hours on {day}, hours for
    {place}, hours at {place}, hours in {place}, after hours, overnight, when can I drop off, when
    can I bring, when can I come, too late, after work, shut, what days, which days, earliest,
    latest I can, when can I donate, when can we drop off, when do you accept, when do you take,
    drop off on {day}, donations on {day}, stop by, swing by, come by {day}, what hours, what are
    hours, drop off times, donation times, at night, at {time}, after {time}, before {time}, until
    {time}, by {time}, around {time}, past {time}, when are donations, when is drop off, when can I,
    operating hours, hours {day}, site hours, location hours, hours does, hours is, hours are you,
    hours of {place}, open late, open now, open {day}, open on {day}, still open, you open, you
    close, weekday, 24 hours, best time, last drop off, snowstorm, snow day, in evening, closed for
    lunch, shut for lunch, open during lunch, open at lunch, hours change, winter hours, summer
    hours, still taking donations, off work, anyone there, staffed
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
    Will anyone be there if I arrive at 7 am or around noon?
    When do the doors open?
    What is the schedule at {place} during the week, on weekdays?
    I get off work at {time}. Will I make it in time?
    Are the summer and winter hours different?
    Is someone around early or late on {day}?
    Do you close for lunch or in bad weather?
    Is the warehouse open today, with the storm?
    Are you closed because of the snow or the weather?
    Does {place} take a lunch break in the middle of the day?
    I work 9 to 5. When could I get there?
    I can only come late, after dinner.
    First thing in the morning, before work?
    If I leave now, will I get there before closing?
    I'm outside and the door is locked. When does somebody get in?
    When does it reopen?
    Is it the same schedule every day?
    What does Closes soon mean?
    Can I leave it outside if nobody is there?
    Are you still taking donations this late?
    When is the cutoff for donations {day}?
    Is {day} a good day to bring things by?
    How long are you there {day}?

- topic: site_hours
  question: Are you open on holidays?
  answer: Each site sets its own closed days. {closures}
  keywords: >-
    holiday, Christmas, Thanksgiving, New Year, Easter, Memorial Day, Labor Day, Independence Day,
    Veterans Day, Presidents Day, Patriots Day, MLK, Juneteenth, closure, Martin Luther King,
    Columbus Day, Indigenous Peoples Day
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
    fee, cost, you charge, any charge, there charge, charge for, be charged, get charged, free of
    charge, is free, {item} free, drop off free, recycling free, really free, free to, pay, price,
    pricing, payment, how much is, how much to, how much for, how much do you, surcharge, owe, bring
    cash, bring money, billed, charge to, charge anything, any fee, you charging, free service, free
    drop off, free recycling, cost anything, have to pay, need to pay, extra for, is expensive, how
    much will, how much would, how much per, how much does, money required, donation required,
    suggested donation, dime, penny, bucks, dollars, out of pocket, for free, no cost, get paid, you
    pay, invoice, free or, your rates, extra charge, hidden charge, mandatory, required donation, no
    charge, is there charge, any charges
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
    Do businesses pay a fee?
    Should I bring a checkbook, cash or a credit card?
    Do you pay me anything for my {item}?
    Am I expected to chip in or leave a tip?
    What is the rate for a carload?
    Is there a disposal or recycling fee for {item}?
    The transfer station charges for {item}. Do you?
    Staples and Best Buy wanted 30 bucks. What about you?
    Is it still free if I bring a lot?
    Is it free for everyone, or only for residents?
    Does wiping the drive cost extra?
    I don't want any surprise charges when I get there.
    Do I need my wallet?
    What would it run me to drop off two {item}?
    Money is tight, so I can't pay much.
    Do I get cash, a gift card or credit for what I bring?
    Is there a price list?
    So it's free, correct?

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
    event, collection day, collection drive, recycling day, recycling drive, ewaste day, ewaste
    drive, ewaste collection, electronics drive, electronics collection, donation drive, community
    collection, community drive, next drive, next collection, upcoming, upcoming drive, drive coming
    up, roundup, round up, pop up, popup, take back day, cleanup day, calendar, happening {day},
    coming to {place}, coming to town, mobile collection, drives coming, drive in {place}, drive
    near, drive {day}, drives planned, drives scheduled, any drives, town collection, special
    collection, one day collection, earth day, next one, recycle day, collection date, collection
    near, collection in {place}, anything planned, anything scheduled, anything happening, festival,
    spring collection, fall collection, spring cleanup, come to town, drive through, next month,
    drop off day, drop off event, next event, events near, event in {place}, going on {day},
    anything going on, be another, another one, last one, missed one, event at, anything coming up,
    is coming up, days coming up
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
    Is anything on in January, February, March, April, June, July, August, September, October, November or December?
    I saw a flyer or poster about a collection at the high school.
    I missed the last one. When is there another?
    Is it rain or shine, or has it been cancelled or postponed?
    Do I have to register to attend?
    How often do you hold them?
    When is the big annual e-waste day?
    Will you be back in {place} again this year?
    Last year you set up in the school parking lot. Are you doing that again?
    I heard there is a collection at the library or town hall on {day}.
    Is the collection in {place} still on?
    Is there a list or schedule of community recycling days?
    What can I bring to the event?
    Is there a drive-through collection in the next few weeks?
    Do you ever visit small towns for a day?
    How long does the event run?
    When are you coming to my area?

- topic: events
  question: Can I get a reminder about an event?
  answer: >-
    Open Events and turn on Remind for the one you want. Your phone notifies you 24 hours before it
    starts.
  keywords: remind, reminder, notify, alert
  phrasings: |
    How do I hear about upcoming events?
    Can you let me know before the next collection day?

- topic: events
  question: Can we host a collection event?
  answer: Our staff plan each event, so tell them where and when you have in mind. {contact}
  keywords: >-
    host, organize event, organize drive, organize collection, run drive, hold drive, host drive
  phrasings: |
    Can our town or school set up an e-waste drive with you?
    Would you run a collection event at our company?
