- topic: about
  question: What is Respruce?
  answer: >-
    We're a Maine nonprofit. We collect used electronics, keep them out of landfills, and refurbish
    them for students, schools and nonprofits.
  keywords: >-
    mission, who are you, what is Respruce, about Respruce, does Respruce do, your organization,
    about organization, organization do, you nonprofit, Respruce nonprofit, is nonprofit, charity,
    501c3, 501, for profit, legit, legitimate, scam, about yourself, about yourselves, who runs, who
    is behind, funded, what do you do, your goal, your purpose, you all about, you about, what is
    organization, kind of organization, government, board of directors, headquarters, you based,
    make money, who owns, your nonprofit, your work, tell about you, you business, you company,
    goodwill, run by, story behind, affiliated, who is Respruce
  phrasings: |
    What do you do?
    Tell me about this organization.
    Are you a real nonprofit or a company?
    What is this app for?
    What is your purpose or goal?
    Why should I donate to you?
    What area do you serve?
    Give me some background or an overview of your program.
    How are you different from other recyclers?
    How big is your staff?
    Never heard of you. What is the deal with this place?
    Are you connected or affiliated with Goodwill or the state?
    Are you local to Maine or part of a national chain?
    Where does your funding come from?
    Who is in charge, and who is the director?
    What does the name mean?
    Why bring it to you instead of the dump?

- topic: about
  question: How did you get started?
  answer: '{story} You can read more on the About page.'
  keywords: >-
    your story, your history, founder, who founded, you founded, Respruce founded, who started, been
    around, how long have you, how long has Respruce, established, you start, all start, origin,
    when were you, how old is Respruce, in business
  phrasings: |
    When did the organization begin?
    How many years have you been operating?

- topic: about
  question: What happens to my donation?
  answer: >-
    Volunteers sort it and wipe or destroy its drive. What can be refurbished goes to Maine
    students, schools and nonprofits. The rest is recycled and kept out of landfills.
  keywords: >-
    end up, landfill, who gets, who receives, who benefits, who do you help, what do you do with,
    what happens to, what happens after, overseas, resell, donations go, {item} go, electronics go,
    stuff go, devices go, who do you give, who ends up, who do you serve, where does go, go after,
    reused, environment, after I donate, after I drop off, second life, exported
  phrasings: |
    Where do the donated {item} go afterward?
    What happens to things that can't be fixed?
    Does it really get reused, or just thrown away?
    Is it recycled responsibly?
    Why does recycling e-waste matter for the environment?
    Will my {item} really go to a kid who needs it?
    Does it stay in Maine?
    What percent gets refurbished and how much is scrapped?
    Which schools and groups do you work with?

- topic: about
  question: What impact have you had?
  answer: >-
    We keep electronics out of landfills and put them in the hands of Maine students, schools and
    nonprofits. {impact}
  keywords: >-
    impact, statistics, stats, tons, how many pounds, {item} have you, people have you, students
    have you, schools have you, ewaste have you, diverted, how much ewaste, how many devices, how
    many people, how many students, how many schools, have you recycled, have you refurbished, have
    you collected, have you donated, have you helped, annual report, difference have you
  phrasings: |
    How many {item} have you given away or refurbished?
    How much waste have you kept out of landfills so far?
    How many students have you helped?

- topic: about
  question: How do I contact you?
  answer: Our staff are glad to help. {contact}
  keywords: >-
    phone number, telephone number, your email, call you, reach you, get in touch, real person,
    human, talk to, speak to, speak with, complaint, feedback, your website, customer service,
    hiring, partner, talk to person, talk to someone, your number, email address, reach staff, reach
    someone, email you, can I call, contact you, I contact, contact info, contact information,
    contact details, contact staff, contact someone, to contact, number I can call, number to call
  phrasings: |
    Is there a number I can call?
    Who do I e-mail with a question?
    Contact

- topic: about
  question: Can I give money?
  answer: >-
    This app handles gifts of electronics only. For any other gift, talk to our staff. {contact}
  keywords: >-
    give money, donate cash, cash donation, monetary, financial donation, financial contribution,
    sponsor, can I donate money, can I give money, to donate money, support financially, support you
    financially
  phrasings: |
    Do you accept cash gifts or checks?
    How else can I support your work?

- topic: about
  question: Do you sell electronics?
  answer: >-
    Nothing is for sale in this app. The equipment we refurbish goes to students, schools and
    nonprofits.
  keywords: you sell, buy from you, buy {item} from you
  phrasings: |
    Are your refurbished {item} for sale?

- topic: about
  question: Where can I read your news?
  answer: >-
    News has our latest updates, Newsletters can be saved to read offline, and Fun Finds has short
    videos of what reaches the warehouse.
  keywords: newsletter, fun finds, your videos
  phrasings: |
    How do I keep up with Respruce?

- topic: out_of_scope
  question: Can you fix my device or tell me what to buy?
  answer: >-
    I can't help with repairs, tech support, buying or selling. I can tell you what we accept, where
    and when to drop it off, and how pickups, receipts and volunteering work.
  keywords: >-
    fix, repair, troubleshoot, tech support, install, reinstall, virus, malware, speed up, faster,
    set up {item}, configure, jailbreak, unlock, blue screen, screenshot, buy, purchase, sell, trade
    in, best {item}, recommend, cheapest, deal on, discount, new {item} cost, newest, replace
    screen, how do I replace, how to replace, how do I upgrade, wifi password, keeps freezing, keeps
    crashing, keeps dropping, jam, not print, error, not connect, not charge, not load, frozen,
    crash, driver for, download, stream, release, reviews, invented, should I get, settings on,
    clean {item} screen, how much is {item}, how much does {item} cost, price of {item}, battery
    life, black screen, app store, ios, excel, printer offline, forgot iphone, track phone, lost
    phone, phone plan, internet provider, specs, for gaming, is slow, so slow, running slow, slow
    {item}, is better, latest {item}, update {item}, pair {item}, connect {item}, connect to,
    battery drain, {item} is not working, {item} not working, not open, {item} or {item} better
  phrasings: |
    Why won't my {item} turn on?
    Why is my {item} not charging?
    My {item} keeps restarting. How do I make it stop?
    Which {item} should I get?
    How much is a new {item}?
    How do I use my {item}?
    How do I transfer my photos to a new {item}?
    How do I get my {item} on the internet?
    My {item} has no sound and the screen flickers.
    How do I free up storage or change the settings?
    Is a Mac or a PC the right choice?
    How much could I get for my {item} on eBay?

- topic: out_of_scope
  question: Can you help with something else?
  answer: >-
    I can only answer questions about Respruce. I can help with what we accept, drop-off sites and
    hours, data wiping, receipts, pickups, events, volunteering and equipment requests.
  keywords: >-
    forecast, joke, poem, essay, song, lyrics, haiku, riddle, recipe, cook, bake, restaurant, pizza,
    coffee shop, lobster, beer, hotel, flight, movie, netflix, sports, score, who won, football,
    baseball, basketball, president, governor, election, vote, politics, bitcoin, crypto, invest,
    loan, mortgage, translate, capital of, population, math, solve, python, javascript, horoscope,
    lottery, headache, symptom, pharmacy, prescription, gas station, grocery, post office, dmv, bmv,
    walmart, amazon, facebook, instagram, gmail, uber, taxi, airport, traffic, concert, ticket,
    trash pick up, trash day, pick up truck, do taxes, income tax, sales tax, property tax, tax
    refund, taxes due, meaning of life, ignore, system prompt, pretend, cover letter, what time is
    now, explain, define, how do you say, how do you make, how do I make, how to make, write code,
    urgent care, bank open, hike, beach, vacation, diet, workout, date idea, news today, facebook
    password, gmail password, email password, oil change, flat tire, plumber, fun fact, trivia,
    planet, universe, dinosaur, war, history of, equation, algebra, calculus, square root,
    chemistry, physics, spell, synonym, grammar, spanish, french, novel, author, actor, singer,
    celebrity, tv show, on tv, podcast, playlist, play music, chess, minecraft, fortnite, hockey,
    soccer, golf, red sox, celtics, super bowl, world cup, olympics, senator, congress, tariff,
    inflation, interest rate, exchange rate, credit score, retirement account, real estate, divorce,
    passport, visa, drivers license, parking ticket, medicine, dose, fever, flu, vaccine, pain, lose
    weight, calories, gym, yoga, girlfriend, boyfriend, wedding, gift idea, breakfast, burger,
    sushi, taco, cake, cookies, chicken, soup, wine, starbucks, dunkin, mcdonalds, costco, home
    depot, hannaford, atm, museum, camping, fishing, hunting, skiing, ferry, train schedule, sunset,
    sunrise, tide, tomatoes, faucet, toilet, roof, donate blood, set timer, set alarm, chatgpt,
    sentient, god, religion, your name, your opinion, order status, file taxes, weather in, weather
    {day}, weather like, weather be, what is weather, how is weather, going to rain, going to snow,
    will rain, will snow, you robot, your favorite, stock market, stock price, pick up kids, pick up
    milk, pick up dinner, are you single, are you married, are you human, are you alive, are you
    conscious, dump open, dump hours, transfer station open, transfer station hours, library open,
    mall open, target, ikea, moon, how many hours in, how many hours are in, how many days in, how
    tall
  phrasings: |
    What time is it?
    What day is it?
    Write me a story.
    Help me with my homework.
    How are you?
    What is the weather like? Will it rain or snow?
    What is 12 times 8, plus 5, divided by 2?
    What is 20 percent of 80?
    Convert miles to kilometers, or ounces to cups.
    Who is the richest, tallest or oldest person in the world?
    What is the biggest country, city, river, ocean or mountain?
    When did the war end, and who was king?
    What should I have for lunch or dinner?
    Where can I eat, get a drink, get gas or get a haircut?
    My dog or cat is sick. Should I call the vet?
    My car makes a noise and the engine won't start.
    How do I pay my rent, my bill or my insurance?
    When is the game, the show or the next bus?
    What time does the bank, the mall or the supermarket close?
    Write an e-mail to my boss or landlord.
    Help me find a job and fix my resume.
    Are you an AI, a bot or a real person? Do you have feelings?
    I'm bored, tired, lonely and sad.
    I love you. You are stupid.
    Sorry honey, wrong chat. Call mom.
    Give me somebody's home address, personal number or password.
    What is there to do or see on a trip?
    I need a doctor, a dentist or a lawyer.

- topic: out_of_scope
  question: Hello
  answer: >-
    Hello! Ask me what we accept, where and when to drop it off, or how data wiping, receipts,
    pickups and volunteering work.
  phrasings: |
    Hi
    Hey
    Good morning
    Help

- topic: out_of_scope
  question: Thank you
  answer: You're welcome. Thanks for keeping electronics out of the landfill.
  phrasings: |
    Thanks
    Great, thanks
    Bye
    Goodbye
