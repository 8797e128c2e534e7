mail:
  sign_in:
    subject: Sign in to Cumulo
    heading: Ready to practice?
    link_intro: Open this link on the phone where you started signing in.
    link_label: Sign in to Cumulo
    code_intro: 'Or type this code in the app:'
  back_office_sign_in:
    subject: Sign in to the Cumulo back office
    heading: Ready to edit?
    code_intro: 'Type this code on the sign-in page of the back office:'
  account_deletion:
    subject: Confirm the deletion of your Cumulo account
    heading: Delete your account?
    code_intro: 'To delete your account and its data for good, type this code on the deletion page:'
  expiry: It works once, for 10 minutes. Never share it.
  unrequested: If you didn't ask for this e-mail, you can ignore it.

footer:
  terms: Terms
  privacy: Privacy
  deletion: Delete account
  disclaimer: Not affiliated with Amazon Web Services.

contact: Questions or requests? Write to

errors:
  validation_error: Enter a valid e-mail address.
  invalid_code: That code isn't right. Check the six digits and try again.
  sign_in_expired: That code no longer works. Ask for a new one.
  rate_limited: Too many tries. Please try again later.
  mail_failed: We couldn't send the e-mail. Please try again.

link:
  title: Finish signing in
  subtitle: One more step and you're back to practicing.
  phone_heading: On your phone?
  phone_text: If you started signing in on this phone, continue in the app.
  open_app: Open Cumulo
  incomplete: This link is incomplete, so it can't open the app.
  code_heading: Or use the code
  code_text: Go back to Cumulo on your phone and type the six-digit code from the same message.
  expiry: The link and the code work for 10 minutes. After that, ask for a new e-mail in the app.

deletion:
  title: Delete your account
  subtitle: We'll e-mail you a code to confirm that it's you.
  scope: This deletes your profile, attempts, mistakes, XP, ranking entries, passkeys and AI explanations. It can't be undone.
  subscription: Deleting your account doesn't cancel a subscription. Cancel it separately in the App Store or Google Play.
  email_label: Your account's e-mail address
  send_code: E-mail me a code
  code_title: Check your inbox
  code_sent: We sent a code to
  code_label: Six-digit code
  confirm: Delete my account and data
  cancel: Keep my account
  done_title: Your account is deleted
  done_subtitle: Thank you for studying with Cumulo.
  done_status: Cumulo no longer has an account for this address.
  done_text: A phone that is still signed in erases its copy the next time it connects. If you sign in again, you start with an empty profile.

terms:
  title: Terms of Use
  subtitle: What you can expect from Cumulo, and what we ask of you.
  sections:
    - heading: What Cumulo is
      text: Cumulo is an independent study aid for AWS certification exams. It is not affiliated with or endorsed by Amazon Web Services. AWS and the names of its services and certifications are trademarks of Amazon.com, Inc. or its affiliates.
    - heading: Practice, not a guarantee
      text: The questions are original and are not taken from any exam. They were written and checked with AI models against the AWS documentation. Questions and AI explanations can be wrong or out of date, and you can report a problem from any question's review. Scores and readiness are estimates, and don't guarantee an exam result.
    - heading: Your account
      text: Your account is for you alone. Anyone who can read your e-mail or use your passkey can sign in as you, so keep both safe. You can delete your account at any time.
    - heading: Fair use
      points:
        - Use the questions for your own study. Don't copy, publish or resell them.
        - Choose a display name that doesn't offend or impersonate anyone.
        - Don't automate answers or tamper with the ranking. We may close an account that breaks these rules.
    - heading: Premium
      text: Where subscriptions are offered, the App Store or Google Play bills them at the price shown before you buy. They renew until you cancel them in that store, which also handles refunds. Deleting your account or the app doesn't cancel a subscription.
    - heading: Changes and liability
      text: Cumulo is provided as it is, and its questions and features can change. As far as the law allows, we are not liable for exam results or for decisions based on its content. Your rights as a consumer are not affected.

privacy:
  title: Privacy Policy
  subtitle: What Cumulo stores, who sees it, and how to delete it.
  sections:
    - heading: What we store
      points:
        - Your e-mail address and the public keys of your passkeys, to sign you in.
        - Your display name, certification, language and reminder time.
        - Your attempts, with their answers, times and time zone offset, and the XP, streak and mistakes that follow from them.
        - The AI explanations you asked for, and the problems you reported.
        - Your subscription's product, store transaction id and end date. We never see payment details.
        - Hashes of your IP address and e-mail address, for about a day at most, to limit abuse.
    - heading: What other learners see
      text: The weekly ranking shows your display name, rank and weekly XP. It never shows your e-mail address.
    - heading: Who else handles data
      points:
        - Our hosting provider runs the server, and our e-mail provider receives your address to deliver codes.
        - For an AI explanation, our AI provider receives the question, the options you chose and your language, and nothing that identifies you.
        - We don't sell data, and the app has no tracking or analytics. Its only ads are for Cumulo Premium.
    - heading: How it is protected
      text: Data is encrypted in transit. There are no passwords, and the server stores sign-in codes and session tokens only as hashes.
    - heading: Deleting your data
      text: We keep your data until you delete your account, in the app's Profile tab or with the link at the end of this page. Deletion is immediate and permanent. Copies in backups remain until those backups expire. You can also ask us for a copy or a correction of your data.
