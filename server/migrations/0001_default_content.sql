INSERT INTO "topics" ("name", "description") VALUES
  ('{"en": "Wellbeing", "ar": "الصحة النفسية"}', '{"en": "Stress, sleep, feelings, and how to ask for support.", "ar": "التوتر والنوم والمشاعر، وكيف نطلب الدعم."}'),
  ('{"en": "Health", "ar": "الصحة"}', '{"en": "Clear answers about your body and how to care for it.", "ar": "إجابات واضحة عن الجسم والعناية به."}'),
  ('{"en": "Rights", "ar": "الحقوق"}', '{"en": "What you are entitled to, and how to claim it safely.", "ar": "ما يحق لك، وكيفية المطالبة به بأمان."}'),
  ('{"en": "Skills", "ar": "المهارات"}', '{"en": "Listening, speaking up, deciding and leading.", "ar": "الإصغاء والتعبير واتخاذ القرار والقيادة."}'),
  ('{"en": "Family", "ar": "العائلة"}', '{"en": "Life at home and the people closest to you.", "ar": "الحياة في البيت ومع أقرب الناس."}'),
  ('{"en": "School", "ar": "المدرسة"}', '{"en": "Classes, exams, teachers and friends.", "ar": "الدراسة والامتحانات والمعلمون والأصدقاء."}'),
  ('{"en": "Work", "ar": "العمل"}', '{"en": "Finding a first job and growing in it.", "ar": "البحث عن أول عمل والتقدم فيه."}'),
  ('{"en": "Network", "ar": "الشبكة"}', '{"en": "News from the network and its circles.", "ar": "أخبار الشبكة وحلقاتها."}');
--> statement-breakpoint
INSERT INTO "pages" ("name", "body", "contacts") VALUES
  ('about', '{}', '[]'),
  ('help', '{}', '[]');
