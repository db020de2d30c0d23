- topic: data_security
  question: Is my data wiped?
  answer: >-
    Devices stay in locked storage, and nobody opens your files. Every working drive, phone and
    tablet is erased following NIST SP 800-88, then checked. A drive that can't be wiped is
    physically destroyed.
  keywords: >-
    data, wipe, erase, privacy, private, personal information, personal info, personal files,
    personal stuff, sensitive, confidential, identity, secure, sanitize, overwrite, scrub, recover,
    data leak, get leaked, be leaked, snoop, steal, stolen, hacker, saved passwords, passwords on,
    files on, photos on, pictures on, info on, information on, stuff on {item}, documents on, see
    files, see photos, see pictures, happens to files, happens to photos, happens to hard drive, do
    with hard drive, wrong hands, bank info, tax returns on, records on, passwords, browser history,
    browsing history, info safe, information safe, data safe, hard drives wiped, you wipe, you
    erase, happens to data, do with data, access to, photos safe, emails on, messages on, retrieve,
    pics, selfies, saved on, stored on, left on {item}, still on {item}, what is on {item},
    everything on {item}, personal details, financial records, financial info, medical records,
    client records, customer records, social security, credit card numbers, logins, credentials,
    encrypted, breach, security, hard drive safe, drives handled, handle hard drives, what happens
    to hard drive, what happens to drive, what happens to data, what happens to photos, what happens
    to files, what happens to information, what happens to info, what do you do with hard drive, tax
    returns saved, look at photos, look through, fraud, exposed, banking details, banking info, text
    messages, old files, files safe, files be, about files, to files, contacts on, remove from
    {item}, read emails, read messages, search history, sanitise, gets info, get into, see history,
    go through photos, tax returns are saved, tax documents on, tax files
  phrasings: |
    What happens to the information on my {item}?
    Will anyone be able to see my old photos, messages or e-mails?
    Could somebody get into my files?
    Can the next owner access my accounts and logins?
    Is it safe to donate a {item} with my stuff still on it?
    I'm worried about what is left on my {item}.
    How do you protect my information?
    How do I know everything is really gone?
    Do volunteers look through or read what is stored on it?
    Is my info safe with you?
    I'm nervous, concerned and a bit paranoid about the risk.
    Can you guarantee or promise that nothing remains on the disk?
    Could a stranger find my videos, pictures or documents?
    How thorough and permanent is the process?
    Is the memory cleaned before it is given to a student?
    Can I trust you with a work {item}?
    My old {item} has years of family photos, tax records and bank statements on it.
    I don't want my personal stuff floating around out there.
    Do {item} keep anything in memory, and do you clear that too?
    How many passes do you overwrite, and does it work on solid-state drives?
    Are devices locked up until they are wiped?
    Who handles or has access to the drives?
    What if I accidentally left something private on it?
    Will my contacts, texts and files be removed?
    My late husband's {item} still has all his accounts on it.
    It came from a law office and holds client files.
    What stops somebody from pulling my information off it?
    Is everything permanently deleted before it is reused?

- topic: data_security
  question: Should I erase my device first?
  answer: >-
    We wipe or destroy every drive, even in a device that won't turn on, so you don't have to erase
    anything. Do back up what you want to keep, sign out of your Apple or Google account, and take
    out SIM cards.
  keywords: >-
    factory reset, reset {item}, delete, need to wipe, should I wipe, have to wipe, need to erase,
    should I erase, not wipe, not erase, format, reformat, icloud, activation lock, sim, passcode,
    {item} is locked, locked {item}, remove hard drive, take out hard drive, take hard drive out,
    pull hard drive, keep hard drive, remove drive, pull drive, still logged in, still signed in,
    clear {item}, {item} cleared, take ssd out, remove ssd, log in to erase, log in to wipe, sign
    out of, log out of, back up, hard drive back, unlink, deregister, apple id, find my iphone,
    google account, clean off, clear off, reset before, reset first
  phrasings: |
    Do I need to clear my {item} before donating it?
    Should I wipe it myself or do you do it?
    It won't boot, so I can't remove my files.
    Do I have to sign out of my accounts first?
    I forgot the password of the {item} that I am donating.

- topic: data_security
  question: Can I get a certificate of data destruction?
  answer: >-
    You can ask for a data destruction certificate when you request a pickup. It lists each drive's
    serial number and whether it was cleared, purged or destroyed, as NIST SP 800-88 names the
    methods. We send it once every drive is done.
  keywords: >-
    certificate, destruction, certified, nist, dod, hipaa, ferpa, compliance, compliant, chain of
    custody, serial number, proof drives, proof of wipe, proof of destruction, proof data, proof you
    erased, proof you wiped, proof it was wiped
  phrasings: |
    Can you give us proof that the drives were wiped?
    Our auditor needs documentation that the data was destroyed.
    What wiping standard or method do you follow?
    We have patient, medical or client records.

- topic: data_security
  question: Do you physically destroy drives?
  answer: >-
    We physically destroy any drive that can't be securely wiped. If yours must be destroyed either
    way, talk to us first. {contact}
  keywords: destroy, shred, crush, degauss, smash, hammer, drill hole, drill drive
  phrasings: |
    Can you shred my {item} instead of reusing it?

- topic: tax_receipt
  question: How do I get a tax receipt?
  answer: >-
    While you're at a drop-off site, open it in the app and tap Get receipt. List your items and we
    e-mail you an itemized receipt, with no account needed. For a pickup, our staff issue the
    receipt once it is collected.
  keywords: >-
    receipt, proof of donation, acknowledgment, acknowledgement, donation letter, for taxes, tax
    form, tax letter, tax slip, tax purposes, tax paperwork, record of donation, cpa, proof I
    donated, paperwork, written record, donation confirmation, tax receipt, donation receipt, tax
    document, tax record, tax documentation, prove I donated, prove donation, proof of gift,
    donation slip, donation form, donation record, for records, in writing, bookkeeper, thank you
    letter, documentation of donation, documentation for donation, list of what I donated, itemized
    list, for accountant, accountant needs, accountant wants
  phrasings: |
    Can you e-mail me a receipt for my {item}?
    Do I get any paperwork when I drop off?
    I need something in writing for my accountant.
    Will I get a confirmation or a record showing what I donated?
    Can I have documentation of what I gave?
    Can the receipt be in my company's name?
    Can I get a paper or printed receipt?
    Do I have to list every item on the receipt?
    I itemize, so I need something for April.
    What do I give my tax preparer?
    Nobody handed me a slip when I dropped off.

- topic: tax_receipt
  question: Is my donation tax-deductible?
  answer: >-
    Donations are tax-deductible as far as the law allows. Keep your itemized receipt, and file IRS
    Form 8283 if your noncash gifts for the year come to more than $500. Our EIN is {ein}.
  keywords: >-
    deduct, deductible, write off, writeoff, written off, irs, 8283, ein, tax id, tax break, tax
    credit, tax benefit, on taxes, tax exempt, charitable, claim, expense, off taxes, lower taxes,
    tax season, tax time, tax return, tax advantage, tax deduction, tax deductible, tax write off,
    in kind
  phrasings: |
    Can I claim this on my tax return?
    Can my business write off donated {item}?

- topic: tax_receipt
  question: What is my donation worth?
  answer: >-
    We can't put a value on a donation: the donor sets it. Your receipt lists each item with its
    quantity and condition. IRS Publication 561 explains fair market value.
  keywords: >-
    value, valuation, appraisal, appraise, fair market, dollar amount, donation worth, worth for
    taxes, how much can I claim, how much can I deduct, how much can I write off
  phrasings: |
    How much can I claim for a donated {item}?
    Does the receipt state an amount?

- topic: tax_receipt
  question: I didn't get my receipt
  answer: >-
    Open My receipts to download it again, or tap Retry there if the e-mail failed. Get receipt
    works only within 300 meters of a site, so if you left without one, our staff can help.
    {contact}
  keywords: >-
    lost receipt, resend, not get receipt, never got, never received, never arrived, never came,
    spam, forgot receipt, forgot to get, copy of receipt, receipt button, grayed out, greyed out,
    receipt later, receipt after, already left
  phrasings: |
    My receipt e-mail hasn't arrived.
    I dropped off last week. Can I still get a receipt?
    Why is Get receipt disabled?
    Where do I find my past receipts?
    I typed the wrong e-mail address on the form.
    It says Sent, but there is nothing in my inbox or junk folder.
    The receipt has a mistake. Can you correct the name or quantity?
    Sending failed and it says Retry.

- topic: tax_receipt
  question: Can I get one statement for the whole year?
  answer: >-
    Open My receipts and tap Statement beside the tax year. It is one PDF of all that year's
    receipts.
  keywords: giving statement, annual statement, year end, yearly, donation history, all receipts
  phrasings: |
    I need a summary of everything I donated last year.
    My accountant wants one list of what I gave this year.

- topic: pickup
  question: Can you pick up my donation?
  answer: >-
    We collect large donations from addresses in Maine. Send a request with 1 to 6 photos, the
    address, a phone number and a preferred date at least 2 days ahead. Our staff review it and
    confirm the date.
  keywords: >-
    pick up, pick {item} up, pick stuff up, come get, come and get, come collect, come and collect,
    come take, come and take, come grab, come out, you come, someone come, come to house, come to
    home, come to office, collect from, haul, truck, van, send someone, curbside, pallet, bulk,
    large donation, too heavy, too big, too much to, too many to, no car, not carry, not lift, not
    transport, not fit, not have car, homebound, housebound, house call, take away, {item}
    collected, from house, from home, from office, schedule collection, request collection, arrange
    collection, book collection, truckload, not move, not get out, closing office, office closing,
    office move, moving office, office cleanout, cleanout, estate, decommission, dozens of, hundreds
    of, full of old, come to us, get it to you, wheelchair, mobility, no transportation, you remove
    {item}, come for, collect {item} from, collect at, large amount, large quantity, large load,
    home collection, onsite, on site collection, crew, drive out, send truck, send people, disabled,
    disability, elderly, not get to, not make to, not bring in, no way to, no vehicle, not own car,
    at door, doorstep, porch, come by and, come over, come pick up, you get from, grab from, fetch,
    cart away, carry out, lug, weighs, storage unit, whole office, entire office, server room,
    upgrading {item}, retiring {item}, surplus, liquidate, downsizing, get to you, collection
    service, collection from, come to business, come to school, come to place, large batch, big
    batch, big load, lots of {item}, tons of {item}, big donation, large number, have collected, be
    collected, you collect from, someone collect, removal service, room full, I not drive, I do not
    drive, I can not drive, no longer drive, be home, heavy to
  phrasings: |
    Do you do pickups in {place}?
    How do I schedule a pickup?
    Our office has 40 {item} to get rid of. Can you collect them?
    My company is replacing dozens of {item}.
    We are clearing out a whole garage or basement full of electronics.
    Can somebody fetch it at my apartment?
    I have no way to get it to you.
    Do you offer a removal service for businesses?
    Can I have a big load collected?
    Why do you need photos for a pickup?
    My elderly parent can't move it. What are our options?
    Could your team or driver travel to our building and load everything?
    Our firm, clinic, district or business has about 30, 50, 60, 75, 100 or 200 {item}.
    I have a bad back and it is upstairs.
    Do I need to be home when you arrive?
    Do you make house calls as far out as {place}?
    Will the crew carry things down the stairs or out of the basement?
    Can I leave it in the driveway, on the porch or in the garage for the driver?
    We have a loading dock and a freight elevator.
    Our school district has carts of retired {item} to be hauled away.
    The business is shutting down and everything has to go.
    We have a closet stacked to the ceiling, far more than a carload.
    I'm 85 and can't manage it by myself.
    Do you only do drop-off, or will you come to me?
    Is my address inside your pickup area?
    It won't accept my address or upload my pictures.
    I am moving soon and need it gone.

- topic: pickup
  question: How soon can you pick up?
  answer: >-
    Choose a preferred date at least 2 days ahead. Our staff then confirm the date, and My pickups
    shows whether your request is submitted, scheduled, completed or declined.
  keywords: >-
    pick up status, status of pick up, how much notice, in advance, far ahead, lead time, how soon,
    pick up {day}, when is pick up, track pick up, pick up confirmed, driver never, truck never
  phrasings: |
    Has my pickup request been scheduled yet?
    When will the driver arrive?
    I asked for a pickup and haven't heard back.
    My request still says Submitted. What does that mean?
    Why was my pickup declined?
    Is same-day or next-day pickup possible?
    Will the driver call first with a time window?

- topic: pickup
  question: Can I change or cancel a pickup?
  answer: >-
    Our staff can help with that. Give them the request number from My pickups. {contact}
  keywords: reschedule, cancel pick up, change pick up, move pick up, change date
  phrasings: |
    I need a different date for my pickup.

- topic: pickup
  question: Is there a minimum for a pickup?
  answer: >-
    Pickups are meant for donations too large to bring to a site. Send a request with a few photos,
    and our staff will tell you whether we can collect it.
  keywords: >-
    minimum for pick up, minimum number, minimum amount, how many items, enough for pick up, qualify
    for pick up, minimum for
  phrasings: |
    Will you pick up just one {item}?
    How big does a donation have to be for a pickup?
