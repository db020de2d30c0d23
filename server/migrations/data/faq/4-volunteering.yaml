- topic: volunteering
  question: How do I volunteer?
  answer: >-
    We'd love your help. Open the Volunteer tab and tap Apply. Once our staff approve your
    application, you can sign in, get your badge and clock in at the warehouse.
  keywords: >-
    volunteer, help out, get involved, lend hand, pitch in, give back, join, donate time, give time,
    spare time, free time, internship, intern, like to help, want to help, love to help, can I help,
    can we help, you need help, extra hands, helpers, taking volunteers, accept volunteers, need
    volunteers, need anyone, need people, use help, use hand, become member, sign up, like to
    volunteer, want to volunteer, can I volunteer, to volunteer, work with you, contribute,
    opportunities, offer time, offer skills, donate skills, help you, help at, help in {place},
    could help, can help, ways to help, be of help, participate, work at {place}, application,
    membership, retired, retiree, help there, work I can do, about helping
  phrasings: |
    Where do I sign up to help?
    How do I apply to become a volunteer?
    Are you looking for people?
    I'm retired and good with {item}. Could you use me?
    I want to be part of the team.
    When will I hear about my application?
    How do I become a member?
    I know how to fix and repair {item} and would like to be useful.
    I have a few free afternoons a week and want something meaningful to do.
    Do you need technicians, drivers or sorters?
    What is the process to get started?
    I'm new to the area and want to do something for the community.
    I used to work in IT and miss tinkering.
    Could you use another pair of hands in the warehouse?
    Are there any openings or positions for volunteers?
    Can I help at one of your events?
    I applied last week and haven't heard anything.
    My wife and I would like to come in and work together.

- topic: volunteering
  question: What do volunteers do?
  answer: >-
    Our volunteer roles are {roles}. Say what you enjoy and what experience you have when you apply
    on the Volunteer tab.
  keywords: >-
    experience, skills, orientation, roles, tasks, tech savvy, technical, help fix, help repair,
    help refurbish, help sort, volunteers do, wear, dress code, first day, volunteer work, volunteer
    jobs, any training, provide training, get trained, you train, know nothing about, not know
    anything about, not know much about, not good with, something I could do, something I can do,
    anything I can do, beginner, computer skills, computer experience
  phrasings: |
    Do I need to know about {item} to volunteer?
    What kind of work or jobs would I be doing?
    Can I learn to refurbish {item} with you?
    I'm not a technical person at all. Is there a job for me?
    Will someone teach me how to do it?
    Is there heavy lifting, or can I work sitting down?
    Are there any perks or benefits for volunteers?
    Can I help remotely?

- topic: volunteering
  question: Can teens or groups volunteer?
  answer: >-
    Ask our staff about ages, groups and service requirements before you apply on the Volunteer tab.
    {contact}
  keywords: >-
    minimum age, age limit, age requirement, how old do, old enough, teen, teenager, minor, scout,
    troop, team building, group volunteer, community service, service project, high schooler, day of
    service, service day, service hours, background check, waiver, under 18, year old help, year old
    volunteer, honor society, court ordered, corporate volunteer, service learning, have to be to
    volunteer, need volunteer hours, need hours, earn hours, hours for graduation, volunteer day
  phrasings: |
    Can my son or daughter volunteer?
    Can a 15 year old help?
    My daughter is 13. Can she help out?
    My son is 16. Is he allowed to help out?
    Can kids volunteer with a parent?
    Can my coworkers volunteer together as a group?
    I need service hours to graduate. Can I do them with you?
    Do you take court-ordered volunteers?
    My class, club, church group or team wants to spend a day helping.
    Does a minor need an adult along or a permission form?

- topic: volunteering
  question: When and where do volunteers work?
  answer: >-
    Volunteers work at our warehouse. You'll find it at {warehouse}. Our staff will work out a
    schedule with you. {contact}
  keywords: >-
    commitment, commit, volunteer schedule, volunteer on {day}, volunteer {day}, volunteer shifts,
    sign up for shift, shifts available, when can I volunteer, where can I volunteer, where do I
    volunteer, hours week, minimum hours
  phrasings: |
    Can I volunteer in the evenings?
    How often would I have to come in?

- topic: volunteering
  question: Where is my badge?
  answer: >-
    Sign in and open Badge from the Volunteer tab. Staff scan its QR code at the warehouse, and Add
    to wallet keeps it handy. A badge shows Inactive when its account is closed; our staff can
    reopen it.
  keywords: badge, wallet, qr, member pass, membership card, id card, inactive
  phrasings: |
    How do I add my pass to my {item}?
    Why won't my code scan?

- topic: volunteering
  question: How do I sign in?
  answer: >-
    Donors don't need an account. Volunteers and members sign in with a code that we e-mail, or with
    a password. Forgot yours? Sign in with a code, then set a new one in Settings, where you can
    also delete your account.
  keywords: >-
    sign in code, need account, create account, delete account, volunteer account, app password, log
    in to app, sign in to app, how do I sign in, how do I log in, log in code
  phrasings: |
    How do I log in to this app?
    I forgot my password.
    I can't sign in.

- topic: time_clock
  question: How do I clock in and out?
  answer: >-
    Sign in, open the Volunteer tab, choose your role and tap Clock in. You need to be within 200
    meters of the warehouse, with precise location turned on. You can clock out from anywhere.
  keywords: >-
    clock in, clock out, time clock, timeclock, clockin, punch, check in, shift, log hours, log
    time, track hours, record hours, log volunteer hours, track volunteer hours, hours tracked, too
    far from {place}, hours recorded, hours counted, track of hours, submit hours, enter hours,
    report hours, clocked, sign in for shift, shift timer, log volunteer time, track time, volunteer
    time, volunteer hours, too far away, geofence, checked in, pick role, change role, switch role,
    wrong role, timekeeping, time tracking, says I am, miles away
  phrasings: |
    Why can't I clock in?
    The app says I am too far away to start my shift.
    How do volunteers record their time?
    Why does clocking in need my location?
    Can I clock in from home?
    I'm standing in the warehouse and it refuses to clock me in.
    The Clock in button does nothing.
    I picked the wrong role when I started.
    My {item} died in the middle of my shift.
    How do I get credit for time worked at an event?
    How do I stop the timer when I leave?
    It thinks I'm somewhere else, but I am inside the building.
    I chose sorting, data wiping or refurbishing as my role. Can I switch?

- topic: time_clock
  question: I forgot to clock out
  answer: >-
    A shift left open for 14 hours closes by itself and counts as 8 hours, less lunch. To fix that
    or any other wrong time, open Shift history and request a correction. Our staff will review it.
  keywords: >-
    forgot to clock, forget to clock, forgot to punch, forgot to sign out, forgot to check out, not
    clock out, never clocked, auto closed, correction, hours are wrong, wrong hours, missing hours,
    fix hours, edit hours, still clocked in, shift open, shift closed, without clocking, shift
    shows, hours not showing, hours not show, hours missing, hours are missing, fix time, correct
    time, edit time, adjust hours, change hours, add hours, clocked out late, clocked out early,
    clocked in late, wrong time
  phrasings: |
    My shift is still running from {day}.
    How do I correct a mistake in my hours?
    Why was my shift capped at 8 hours automatically?
    One of my shifts is missing or shows the wrong time.
    The timer ran all night.
    I went home and never signed out.
    My hours from {day} didn't get counted or saved.
    I came in at {time} but didn't clock in until later. Can it be adjusted?

- topic: time_clock
  question: Why was lunch deducted from my shift?
  answer: >-
    A shift of 6 hours or more has 30 minutes deducted for lunch; a shorter one has none. Shift
    history shows the gross time, lunch and net time of each shift.
  keywords: >-
    lunch deducted, deduct lunch, lunch break, lunch count, lunch taken, off for lunch, out for
    lunch, 30 minutes, 30 min, half hour, net hours, net time, gross, deducted from hours, deducted
    from shift, deducted from time, minutes deducted, lunch deduction, hours lower, hours less,
    hours short, shaved, than I worked, fewer hours, subtracted, for lunch, no lunch, skip lunch,
    take lunch, through lunch, hours min, hours minutes, net vs gross
  phrasings: |
    Do breaks count toward my hours?
    Is lunch subtracted from my volunteer time?
    I worked 6 hours, so why does it only show 5 and a half?
    Why are my hours short?
    My total is lower or less than the time I worked.
    I was there 7 hours but was only credited 6 hours 30 min.
    I never took a break. Why did I lose time?
    The numbers on my shift don't add up.
    How come it shows fewer minutes than I worked?

- topic: time_clock
  question: Where can I see my hours?
  answer: >-
    Sign in and open Shift history from the Volunteer tab. It shows each month's shifts, your
    all-time total and your hours by role. I can't see your account from this chat.
  keywords: >-
    shift history, timesheet, time sheet, timecard, total hours, hours total, how many hours have,
    how many hours did, hours have I, hours I worked, hours I have, hours worked, hours logged, see
    hours, check hours, see volunteer hours, check volunteer hours, total volunteer hours, hours by
    role, hours so far, hours month, many volunteer hours, view hours, find hours, hours do I have,
    hours I volunteered, all time hours, monthly hours, hours last month
  phrasings: |
    How many hours have I volunteered this month?
    How much time did I put in last year?
    Show my past shifts.
    Am I close to 100 hours yet?
    Can I get a breakdown of my time by month or role?
    How long did I work on {day}?

- topic: time_clock
  question: Can I get proof of my volunteer hours?
  answer: >-
    Open Shift history, tap Get an hours letter and choose the dates. The PDF lists each shift and
    has a code that a school, court or employer can check online.
  keywords: >-
    hours letter, proof of hours, proof of volunteer hours, verify hours, verify volunteer hours,
    hours verified, verification, sign off, hours signed, export hours, print hours, record of
    hours, report of hours, time I volunteered, hours for school, hours for court, hours report,
    hours log, hours form, letter showing hours, letter confirming hours, letter with hours, confirm
    hours, prove hours, proof I volunteered, documentation of hours, printout, probation, proof of
    service hours, proof of community service, download hours
  phrasings: |
    I need a letter confirming my service hours for school or court.
    Can I download my hours for my employer?

- topic: time_clock
  question: Does the time clock work offline?
  answer: >-
    The time clock works offline. Your phone saves the time and place of each clock-in or clock-out
    and sends it when you reconnect. Reconnect within 24 hours, or you'll need to request a
    correction.
  keywords: >-
    offline, no signal, no service, no internet, no connection, without internet, no reception,
    without wifi, no wifi, wifi is down, no bars
  phrasings: |
    Can I clock out with no signal?
    Will my shift sync later?

- topic: time_clock
  question: Can I clock in from my watch?
  answer: >-
    The Apple Watch app clocks you in and out and shows your timer, totals and pass. On your phone,
    widgets show your hours, and you can clock out from the lock screen.
  keywords: >-
    widget, live activity, watch app, from watch, on watch, from apple watch, from lock screen
  phrasings: |
    Can I clock out with my watch?
    Can I put my hours on the home screen?

- topic: equipment_request
  question: How do I request equipment?
  answer: >-
    Refurbished equipment goes to Maine students, schools and nonprofits. Sign in, open Equipment
    requests, and tell us the organization, item, quantity and purpose. No account yet? Apply on the
    Volunteer tab. {contact}
  keywords: >-
    request equipment, equipment request, request {item}, request devices, need {item}, need
    devices, need equipment, free {item}, get refurbished, need refurbished, request refurbished,
    receive refurbished, for refurbished, get donated, receive donated, receive {item}, receive
    equipment, get equipment, get devices, I get {item}, we get {item}, {item} from you, apply for
    {item}, ask for {item}, qualify, eligible, eligibility, low income, afford, classroom, {item}
    for school, {item} for students, {item} for college, {item} for kids, {item} for nonprofit,
    provide {item}, supply {item}, you give {item}, give out, you give away, you donate, could use
    {item}, looking for {item}, {item} available, computer lab, in need, recipient, {item} for
    clients, {item} for library, {item} to schools, {item} to students, {item} to nonprofits, school
    get, school request, nonprofit get, nonprofit request, students get, obtain {item}, borrow
    {item}, want {item} for, donate {item} to us, request for {item}, {item} request, teacher, who
    can get, who can receive, who can request, who can apply, how to get {item}, you have {item}
    for, not have {item}, no {item} at home, {item} for daughter, {item} for son, {item} for child,
    {item} for class, {item} for program, {item} for seniors, {item} for organization, equipment
    for, devices for, technology for, hardware for, grant, waitlist, waiting list, fixed income,
    digital divide, remote learning, online classes, get one of, donated {item} for, refurbished
    {item}, spare {item} for, receive donations, request form, to get {item}, loaner, school can,
    ask for, can we request, can I request, hook up with, you have any {item}, any {item} for, we
    would like {item}, for lab, for club, spare parts, donate to school, donate to nonprofit, you
    have {item} to give, I teach, have no {item}, income, church get, library get, organization get,
    org get
  phrasings: |
    Our school needs 20 {item}.
    Can my nonprofit get some {item} for our program?
    I'm a teacher. How can I get {item} for my class?
    I am a student without a {item}. Can you help?
    How does a library, church or shelter apply for {item}?
    Do you have any {item} for families or seniors?
    My child needs one for homework.
    How many {item} can an organization ask for?
    Our food pantry, community center or after-school club could use a few {item}.
    I am a principal, librarian, social worker or program director.
    We serve veterans, refugees, youth and job seekers who have no access to technology.
    Can individuals or homeschoolers apply, or only organizations?
    We are a small 501c3 and our office {item} just died. Could you help us replace it?
    Half of my students have no device at home.
    What is the most, or the maximum number, that we can ask for?
    Do you deliver or ship to a school up north?
    Our coding, robotics or STEM club is looking for {item} to learn on.
    The senior center wants {item} for a class.
    I'm a single parent going back to community college.
    I am a caseworker with a client who has no {item}.
    Do we have to be members to receive equipment?
    What do you have in stock, and does it come with Windows or Linux?
    Is there an application for receiving a {item}?
    How do we get on your list to receive devices?
    I teach third grade and my classroom has no {item}.

- topic: equipment_request
  question: What is the status of my equipment request?
  answer: >-
    Sign in and open Equipment requests to see whether it is submitted, approved, fulfilled or
    declined. You can cancel it there while it is still Submitted. For anything else about a request
    or the equipment you received, ask our staff. {contact}
  keywords: >-
    request approved, request been approved, fulfilled, cancel request, cancel equipment, status of
    equipment, withdraw, request status, status of request, you gave, we received, we got from you,
    we requested, we asked for, I requested, put in for, put in request, applied for {item}
  phrasings: |
    How long does an equipment request take?
    When will the {item} we requested be ready?
    Can I change or cancel my equipment request?
    Our request was approved. What happens next?
    Why was our request for {item} declined?
    A {item} that we got from you stopped working.
