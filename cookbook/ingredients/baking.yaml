# Flours and leaveners
all-purpose-flour: { name: all-purpose flour, synonyms: [flour, plain flour, white flour, wheat flour, plain white flour, AP flour], allergens: [gluten], nutrientRef: ciqual:9436, gramsPerCup: 125 }
bread-flour: { synonyms: [strong flour, strong white flour, strong white bread flour, strong bread flour], substitutes: [all-purpose-flour], allergens: [gluten], nutrientRef: usda:20083, gramsPerCup: 130 }
cake-flour: { synonyms: [pastry flour, "00 flour"], substitutes: [all-purpose-flour], allergens: [gluten], nutrientRef: ciqual:9440, gramsPerCup: 120 }
self-rising-flour: { name: self-rising flour, synonyms: [self-raising flour], allergens: [gluten], nutrientRef: usda:20082, gramsPerCup: 125 }
whole-wheat-flour: { synonyms: [wholemeal flour, atta], substitutes: [all-purpose-flour], allergens: [gluten], nutrientRef: ciqual:9415, gramsPerCup: 120 }
rye-flour: { allergens: [gluten], nutrientRef: ciqual:9533, gramsPerCup: 102 }
spelt-flour: { allergens: [gluten], nutrientRef: ciqual:9480, gramsPerCup: 120 }
buckwheat-flour: { nutrientRef: ciqual:9540, gramsPerCup: 120 }
oat-flour: { allergens: [gluten], nutrientRef: usda:20132, gramsPerCup: 104 }
gluten-free-flour: { name: gluten-free flour, synonyms: [gluten-free all-purpose flour, gluten-free flour blend], nutrientRef: ciqual:9520, gramsPerCup: 140 } # nearest food
almond-flour: { synonyms: [ground almonds, almond meal], allergens: [nuts], nutrientRef: ciqual:15041, gramsPerCup: 100 }
coconut-flour: {}
chickpea-flour: { synonyms: [gram flour, besan, garbanzo flour], nutrientRef: ciqual:9580, gramsPerCup: 92 }
rice-flour: { synonyms: [white rice flour, ground rice, brown rice flour], substitutes: [cornstarch], nutrientRef: ciqual:9520, gramsPerCup: 158 }
glutinous-rice-flour: { synonyms: [sweet rice flour, mochiko], nutrientRef: ciqual:9520, gramsPerCup: 130 } # nearest food
cornstarch: { synonyms: [cornflour, corn starch], substitutes: [potato-starch, tapioca-starch, arrowroot], nutrientRef: ciqual:9510, gramsPerCup: 128 }
potato-starch: { substitutes: [cornstarch], nutrientRef: ciqual:9510, gramsPerCup: 160 } # nearest food
tapioca-starch: { synonyms: [tapioca flour, tapioca], nutrientRef: ciqual:4000, gramsPerCup: 120 }
arrowroot: { synonyms: [arrowroot powder], substitutes: [cornstarch], nutrientRef: ciqual:9510, gramsPerCup: 128 } # nearest food
cornmeal: { synonyms: [yellow cornmeal, maize meal], substitutes: [polenta], nutrientRef: usda:20022, gramsPerCup: 157 }
corn-flour: { synonyms: [maize flour], nutrientRef: ciqual:9545, gramsPerCup: 117 }
masa-harina: { synonyms: [masa], nutrientRef: usda:20017, gramsPerCup: 114 }
masarepa: { synonyms: [arepa flour, precooked cornmeal], nutrientRef: usda:20022, gramsPerCup: 150 } # nearest food
vital-wheat-gluten: { allergens: [gluten], nutrientRef: usda:48052, gramsPerCup: 120 }
baking-powder: { nutrientRef: usda:18369, gramsPerCup: 221 }
baking-soda: { synonyms: [bicarbonate of soda, bicarb, bicarb soda, sodium bicarbonate], nutrientRef: ciqual:11507, gramsPerCup: 221 }
cream-of-tartar: { nutrientRef: usda:18373, gramsPerCup: 144 }
yeast: { synonyms: [dried yeast, dry yeast], nutrientRef: ciqual:11045, gramsPerCup: 150 }
instant-yeast: { synonyms: [fast-action yeast, rapid-rise yeast, fast-action dried yeast, quick yeast], parent: yeast, substitutes: [active-dry-yeast], nutrientRef: ciqual:11045, gramsPerCup: 150 }
active-dry-yeast: { parent: yeast, substitutes: [instant-yeast], nutrientRef: ciqual:11045, gramsPerCup: 150 }
fresh-yeast: { parent: yeast, nutrientRef: ciqual:11010 }
gelatin: { synonyms: [gelatine, unflavored gelatin, powdered gelatin, leaf gelatine, powdered gelatine], strictestDiet: omnivore, nutrientRef: ciqual:11007, gramsPerCup: 112, gramsPerUnit: { sheet: 2 } }
agar: { synonyms: [agar-agar] }
pectin: { synonyms: [fruit pectin] }
xanthan-gum: {}

# Sugars and syrups
sugar: { synonyms: [granulated sugar, white sugar, cane sugar, granulated white sugar], nutrientRef: ciqual:31016, gramsPerCup: 200 }
superfine-sugar: { synonyms: [caster sugar, castor sugar, golden caster sugar], parent: sugar, nutrientRef: ciqual:31016, gramsPerCup: 200 }
brown-sugar: { synonyms: [soft brown sugar], substitutes: [coconut-sugar], nutrientRef: ciqual:31017, gramsPerCup: 220 }
light-brown-sugar: { synonyms: [light muscovado sugar, golden brown sugar], parent: brown-sugar, substitutes: [dark-brown-sugar], nutrientRef: ciqual:31017, gramsPerCup: 220 }
dark-brown-sugar: { synonyms: [muscovado sugar, dark muscovado sugar], parent: brown-sugar, substitutes: [light-brown-sugar], nutrientRef: ciqual:31017, gramsPerCup: 220 }
powdered-sugar: { synonyms: [confectioners' sugar, icing sugar], nutrientRef: usda:19336, gramsPerCup: 120 }
turbinado-sugar: { synonyms: [demerara sugar, raw sugar, coarse sugar], substitutes: [sugar], nutrientRef: ciqual:31017, gramsPerCup: 200 } # nearest food
coconut-sugar: { substitutes: [brown-sugar], nutrientRef: ciqual:31017, gramsPerCup: 170 } # nearest food
palm-sugar: { synonyms: [jaggery], substitutes: [brown-sugar], nutrientRef: ciqual:31017, gramsPerCup: 200 } # nearest food
vanilla-sugar: { nutrientRef: ciqual:31044, gramsPerCup: 200 }
jam-sugar: { synonyms: [preserving sugar] }
cinnamon-sugar: { nutrientRef: ciqual:31016, gramsPerCup: 195 } # nearest food
sweetener: { synonyms: [stevia, erythritol, sugar substitute] }
molasses: { synonyms: [black treacle, treacle, blackstrap molasses], isLiquid: true, nutrientRef: ciqual:31067, gramsPerCup: 337 }
corn-syrup: { synonyms: [light corn syrup, dark corn syrup, glucose syrup, liquid glucose], substitutes: [golden-syrup], isLiquid: true, nutrientRef: usda:19350, gramsPerCup: 341 }
golden-syrup: { substitutes: [corn-syrup, honey], isLiquid: true, nutrientRef: usda:19350, gramsPerCup: 341 } # nearest food
simple-syrup: { synonyms: [sugar syrup], isLiquid: true }

# Chocolate, flavorings and decorations
chocolate: { allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:31005, gramsPerCup: 170 }
dark-chocolate: { synonyms: [bittersweet chocolate, plain chocolate], parent: chocolate, substitutes: [semisweet-chocolate, chocolate-chips], allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:31074, gramsPerCup: 170 }
semisweet-chocolate: { synonyms: [cooking chocolate, semisweet baking chocolate], parent: chocolate, substitutes: [dark-chocolate, chocolate-chips], allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:31005, gramsPerCup: 170 }
milk-chocolate: { synonyms: [chocolate bar, milk chocolate chips], parent: chocolate, substitutes: [semisweet-chocolate], allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:31004, gramsPerCup: 170 }
chocolate-chips: { synonyms: [semisweet chocolate chips, dark chocolate chips, choc chips, mini chocolate chips, chocolate chunks, bittersweet chocolate chips], parent: chocolate, substitutes: [semisweet-chocolate, dark-chocolate], allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: usda:19080, gramsPerCup: 170 }
dairy-free-chocolate-chips: { name: dairy-free chocolate chips, synonyms: [vegan chocolate chips, vegan chocolate, dairy-free chocolate], allergens: [soy], nutrientRef: usda:19080, gramsPerCup: 170 } # nearest food
unsweetened-chocolate: { synonyms: [baking chocolate], nutrientRef: usda:19078, gramsPerCup: 132 }
white-chocolate: { allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:31010, gramsPerCup: 170 }
white-chocolate-chips: { parent: white-chocolate, allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:31010, gramsPerCup: 170 }
butterscotch-chips: { allergens: [soy, milk], strictestDiet: vegetarian }
toffee-bits: { synonyms: [toffee], allergens: [soy, milk, nuts], strictestDiet: vegetarian }
cocoa-powder: { synonyms: [cocoa, unsweetened cocoa powder, cacao powder, Dutch-process cocoa, Dutch-process cocoa powder], nutrientRef: ciqual:18100, gramsPerCup: 86 }
cacao-nibs: { synonyms: [cocoa nibs] }
vanilla-extract: { synonyms: [vanilla, vanilla essence], substitutes: [vanilla-bean-paste], isLiquid: true, nutrientRef: usda:02050, gramsPerCup: 208 }
vanilla-bean-paste: { synonyms: [vanilla paste], substitutes: [vanilla-extract], isLiquid: true, nutrientRef: usda:02050, gramsPerCup: 280 } # nearest food
vanilla-bean: { plural: vanilla beans, synonyms: [vanilla pod], substitutes: [vanilla-bean-paste, vanilla-extract] }
almond-extract: { synonyms: [almond essence], substitutes: [vanilla-extract], allergens: [nuts], isLiquid: true, nutrientRef: usda:02050, gramsPerCup: 208 } # nearest food
peppermint-extract: { synonyms: [mint extract], isLiquid: true, nutrientRef: usda:02050, gramsPerCup: 208 } # nearest food
lemon-extract: { isLiquid: true, nutrientRef: usda:02050, gramsPerCup: 208 } # nearest food
rose-water: { isLiquid: true, nutrientRef: ciqual:18066, gramsPerCup: 237 } # nearest food
orange-blossom-water: { synonyms: [orange flower water], isLiquid: true, nutrientRef: ciqual:18066, gramsPerCup: 237 } # nearest food
food-coloring: { synonyms: [food colouring, red food coloring, green food coloring], isLiquid: true }
sprinkles: { synonyms: [hundreds and thousands, rainbow sprinkles], allergens: [soy], strictestDiet: vegetarian, nutrientRef: ciqual:11510, gramsPerCup: 190 }
marshmallow: { plural: marshmallows, strictestDiet: omnivore, nutrientRef: ciqual:31050, gramsPerCup: 50, gramsPerPiece: 7 }
mini-marshmallow: { plural: mini marshmallows, synonyms: [miniature marshmallow], parent: marshmallow, strictestDiet: omnivore, nutrientRef: ciqual:31050, gramsPerCup: 50, gramsPerPiece: 0.7 }
marzipan: { synonyms: [almond paste], allergens: [nuts], nutrientRef: ciqual:15201, gramsPerCup: 227 }
frosting: { synonyms: [icing, buttercream], allergens: [soy, milk], strictestDiet: vegetarian }
cake-mix: { synonyms: [yellow cake mix, white cake mix, chocolate cake mix], allergens: [gluten, soy, milk], strictestDiet: vegetarian }
pancake-mix: { synonyms: [baking mix, Bisquick], allergens: [gluten, eggs, soy, milk], strictestDiet: vegetarian }
pudding-mix: { synonyms: [instant vanilla pudding mix, instant pudding], allergens: [milk], strictestDiet: vegetarian }
custard-powder: {}
shortening: { synonyms: [vegetable shortening, Crisco], substitutes: [butter, lard], allergens: [soy], nutrientRef: usda:04031, gramsPerCup: 205 }
sweetened-condensed-milk: { synonyms: [condensed milk], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19027, gramsPerCup: 306, gramsPerUnit: { can: 397 } }
evaporated-milk: { allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19026, gramsPerCup: 252, gramsPerUnit: { can: 354 } }
milk-powder: { synonyms: [powdered milk, dry milk, dried milk, skimmed milk powder], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19054, gramsPerCup: 120 }
protein-powder: { synonyms: [whey protein, whey protein powder], allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: usda:14066, gramsPerCup: 100 }
shredded-coconut: { synonyms: [desiccated coconut, unsweetened coconut, dried coconut, grated coconut], substitutes: [coconut-flakes], allergens: [sulfites], nutrientRef: ciqual:15007, gramsPerCup: 80 }
sweetened-shredded-coconut: { synonyms: [sweetened coconut, sweetened flaked coconut], parent: shredded-coconut, allergens: [sulfites], nutrientRef: usda:12179, gramsPerCup: 93 }
coconut-flakes: { synonyms: [flaked coconut, coconut chips], substitutes: [shredded-coconut], allergens: [sulfites], nutrientRef: ciqual:15007, gramsPerCup: 60 }
crystallized-ginger: { synonyms: [candied ginger, crystallised ginger, stem ginger], allergens: [sulfites], nutrientRef: ciqual:31027, gramsPerCup: 150 } # nearest food
candied-peel: { synonyms: [mixed peel, candied orange peel], allergens: [sulfites], nutrientRef: ciqual:31021, gramsPerCup: 160 }
candied-cherry: { plural: candied cherries, synonyms: [glacé cherry], allergens: [sulfites], nutrientRef: ciqual:31027, gramsPerCup: 180, gramsPerPiece: 4 }
