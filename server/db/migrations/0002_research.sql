-- Published surveys. They report what people believed, so each keeps its own wording and its source.
INSERT INTO consensus_patterns (source, cohort, intervention, helped_pct, n, wording, citation) VALUES
    ('research', 'US college team athletes', 'Sleep', 88, 152, 'believed it helps', 'Murray et al., Physical Therapy in Sport 2018, 32:67–73'),
    ('research', 'US college team athletes', 'Cold-water immersion', 84, 152, 'believed it helps', 'Murray et al., Physical Therapy in Sport 2018, 32:67–73'),
    ('research', 'US college team athletes', 'Nutrition', 80, 152, 'believed it helps', 'Murray et al., Physical Therapy in Sport 2018, 32:67–73'),
    ('research', 'Athletes, coaches and support staff', 'Cold-water immersion', 78, 111, 'found it beneficial', 'Allan et al., Sport Sciences for Health 18:699–713');
